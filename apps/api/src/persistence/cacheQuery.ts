import type { Executor } from './database';

/** PostgreSQL plans an unnamed statement for its actual parameters, and keeps nothing. */
const UNNAMED_STATEMENT = '';

/**
 * Returns a function that calls `buildQuery` once for each executor and `variant`. For frequent
 * queries, because Drizzle takes longer to build one than PostgreSQL takes to run it.
 */
export function cacheQuery<Variant extends unknown[], Query>(
  buildQuery: (executor: Executor, ...variant: Variant) => { prepare: (name: string) => Query },
): (executor: Executor, ...variant: Variant) => Query {
  const queriesByExecutor = new WeakMap<Executor, Map<string, Query>>();
  return (executor, ...variant) => {
    const queries = queriesByExecutor.get(executor) ?? new Map<string, Query>();
    const key = JSON.stringify(variant);
    const query = queries.get(key) ?? buildQuery(executor, ...variant).prepare(UNNAMED_STATEMENT);
    queriesByExecutor.set(executor, queries.set(key, query));
    return query;
  };
}
