import { RateLimiterRes } from 'rate-limiter-flexible';
import type { AppConfig } from '../config/config';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createHourlyRateLimiter } from '../persistence/rateLimiters';
import { computeKeyedHash } from './secrets';

type RateLimitName = Extract<keyof AppConfig, `${string}_PER_HOUR`>;

type RateLimitUsage = { refund: () => Promise<unknown> };

/** Counts one request by `subject`, and throws `rate_limited` past the configured limit. */
export async function consumeRateLimit(
  { config, database }: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<RateLimitUsage> {
  const rateLimiter = createHourlyRateLimiter(database, name, config[name]);
  const key = computeKeyedHash(config.AUTH_SECRET, subject);
  try {
    await rateLimiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new ApiError('rate_limited', `Exceeded ${name} (${config[name]})`, {
        retryAfterSec: Math.ceil(rejection.msBeforeNext / 1000),
      });
    }
    throw rejection;
  }
  return { refund: () => rateLimiter.reward(key) };
}

export async function resetRateLimit(
  { config, database }: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const rateLimiter = createHourlyRateLimiter(database, name, config[name]);
  await rateLimiter.delete(computeKeyedHash(config.AUTH_SECRET, subject));
}
