import type { SessionState } from '../state/sessionStore';

export type Flow = 'signIn' | 'onboarding' | 'main';

/** Returns the group of screens that the user can reach, or null until the session is restored. */
export function selectFlow(
  session: Pick<SessionState, 'isRestored' | 'account' | 'needsOnboarding'>,
): Flow | null {
  if (!session.isRestored) {
    return null;
  }
  if (!session.account) {
    return 'signIn';
  }
  return session.needsOnboarding ? 'onboarding' : 'main';
}
