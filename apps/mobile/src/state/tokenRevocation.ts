import type { AuthApi } from '../api/authApi';
import type { TokenStorage } from '../services/types';

/** Queues the stored session for `revokeQueuedTokens`, so that signing out needs no connection. */
export async function queueTokenRevocation(tokenStorage: TokenStorage): Promise<void> {
  const tokens = await tokenStorage.readTokens();
  if (tokens) {
    const queue = await tokenStorage.readRevocationQueue();
    await tokenStorage.writeRevocationQueue([...queue, tokens.refreshToken]);
  }
}

/** A token leaves the queue only once the server has revoked it. */
export async function revokeQueuedTokens(
  tokenStorage: TokenStorage,
  authApi: AuthApi,
): Promise<void> {
  for (const refreshToken of await tokenStorage.readRevocationQueue()) {
    await authApi.signOut(refreshToken);
    // Read again, because another sign-out may have added a token during the request.
    const queue = await tokenStorage.readRevocationQueue();
    await tokenStorage.writeRevocationQueue(queue.filter((token) => token !== refreshToken));
  }
}
