import { ApiError } from '../../api/apiError';
import { i18n } from '../../i18n';
import { describeError } from '../../i18n/describeError';

/** Like `describeError`, but names the wait, since a sign-in rate limit can last for an hour. */
export function describeSignInError(error: Error | null): string | undefined {
  if (error === null) {
    return undefined;
  }
  if (error instanceof ApiError && error.code === 'rate_limited' && error.retryAfterSec !== null) {
    return i18n.t('signIn.rateLimited', { count: Math.ceil(error.retryAfterSec / 60) });
  }
  return describeError(error);
}
