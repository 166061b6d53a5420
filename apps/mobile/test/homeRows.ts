import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Finds a card in one row of Home, because Today's picks can show the same template. */
export function getRowCard(rowTitle: string, name: string): ReturnType<typeof screen.getByRole> {
  return within(screen.getByTestId(`row-${rowTitle}`)).getByRole('button', { name });
}

export async function pressRowCard(rowTitle: string, name: string): Promise<void> {
  fireEvent.press(getRowCard(rowTitle, name));
  await advanceTime();
}
