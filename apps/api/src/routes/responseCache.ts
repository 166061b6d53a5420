import { LRUCache } from 'lru-cache';
import type { Database } from '../persistence/database';
import { findCatalogVersion } from '../persistence/catalogTables';
import { getCurrentDateInIndia } from '../time';

type LoadResult = () => Promise<unknown>;

/** Returns the result for `url` as JSON. Simultaneous requests share one call of `loadResult`. */
type ResponseCache = (url: string, loadResult: LoadResult) => Promise<Buffer>;

const MAX_BYTE_LENGTH = 16 * 1024 * 1024;
const MAX_ENTRY_COUNT = 5000;

export function createResponseCache(database: Database): ResponseCache {
  const cache = new LRUCache<string, Buffer, LoadResult>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_BYTE_LENGTH,
    sizeCalculation: (json, key) => json.length + key.length,
    // A request still needs its result if the entry is evicted while it loads.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleJson, { context: loadResult }) =>
      Buffer.from(JSON.stringify(await loadResult())),
  });
  let pendingVersion: Promise<string | undefined> | null = null;

  /** Simultaneous requests share one query. */
  function getCatalogVersion(): Promise<string | undefined> {
    pendingVersion ??= findCatalogVersion(database).finally(() => (pendingVersion = null));
    return pendingVersion;
  }

  return async (url, loadResult) => {
    // A migration can replace the catalog at any time, and a query's date defaults to today.
    const key = `${await getCatalogVersion()} ${getCurrentDateInIndia()} ${url}`;
    return cache.forceFetch(key, { context: loadResult });
  };
}
