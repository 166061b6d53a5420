import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function selectOption(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
