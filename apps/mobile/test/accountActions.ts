import { act, screen } from '@testing-library/react-native';

import { AccountProvider } from '../src/navigation/AccountProvider';
import type { Account } from '../src/state/account';
import { advanceTime } from './renderApp';

export function getAccount(): Account {
  return screen.UNSAFE_getByType(AccountProvider).props.account;
}

/** Calls `action` with the account of the rendered app, as a screen would. */
export async function runAction<TResult>(
  action: (account: Account) => Promise<TResult>,
): Promise<TResult> {
  const result = await act(() => action(getAccount()));
  await advanceTime();
  return result;
}
