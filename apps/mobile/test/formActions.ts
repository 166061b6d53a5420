import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function toggleSwitch(name: string): Promise<void> {
  return pressControl('switch', name);
}

export function openTab(name: string | RegExp): Promise<void> {
  return pressControl('tab', name);
}

export function followLink(name: string): Promise<void> {
  return pressControl('link', name);
}
