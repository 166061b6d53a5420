import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from './database';
import { rateLimits } from './tables/accounts';

/** The counters are in PostgreSQL, so instances with the same `name` share them. */
export function createHourlyRateLimiter(
  database: Database,
  name: string,
  limit: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: 3600,
  });
}
