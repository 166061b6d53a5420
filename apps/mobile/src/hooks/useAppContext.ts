import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services/types';
import type { Account } from '../state/account';
import type { SessionState, SessionStore } from '../state/sessionStore';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<SessionStore | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRequiredContext<TValue>(context: Context<TValue | null>, name: string): TValue {
  const value = use(context);
  if (value === null) {
    throw new Error(`${name} has no provider`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSession<TValue>(select: (state: SessionState) => TValue): TValue {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'), select);
}

/** Available on every screen after sign-in. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
