import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { isTransientError } from '../api/apiError';
import { getAccountStorageKey } from './storageKeys';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Change this when the shape of cached data changes; the stored cache is then discarded. */
const CACHE_FORMAT = '1';
const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;
/** Android cannot read a stored value above 2 MB. A first page of templates takes about 25 KB. */
const MAX_PERSISTED_LIST_COUNT = 30;

/** Release 1.0.0 cached the brand kits under this key. `migrateCachedBrandKits` reads it. */
export const LEGACY_BRAND_KITS_KEY = 'brandKits';

/** For a query whose data is the URI of a local file. */
export const LOCAL_FILE_QUERY_OPTIONS = {
  staleTime: Infinity,
  // The file may be on the phone already; if not, the download is repeated on reconnect.
  networkMode: 'always',
  refetchOnReconnect: true,
  // A URI is valid for one launch only.
  meta: { isPersisted: false },
} as const;

export function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && isTransientError(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Data last seen must still be there after a long time offline.
        gcTime: Infinity,
        retry: shouldRetry,
      },
      // A mutation fails at once when offline, so that the screen can say so.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isPagedList({ state }: PersistedQuery): boolean {
  return typeof state.data === 'object' && state.data !== null && 'pages' in state.data;
}

function keepFirstPage(query: PersistedQuery): PersistedQuery {
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** Stores only the first page of the most recently loaded lists, which bounds the value's size. */
function serializeQueryCache(client: PersistedClient): string {
  const { queries } = client.clientState;
  const lists = queries
    .filter(isPagedList)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_LIST_COUNT)
    .map(keepFirstPage);
  const otherQueries = queries.filter((query) => !isPagedList(query));
  const clientState = { mutations: [], queries: [...otherQueries, ...lists] };
  return JSON.stringify({ ...client, clientState });
}

/** A query whose refetch failed still holds its last data, which must stay available offline. */
function shouldPersistQuery(query: Query): boolean {
  const isLegacy = query.queryKey[0] === LEGACY_BRAND_KITS_KEY;
  return query.state.data !== undefined && query.meta?.isPersisted !== false && !isLegacy;
}

/** Writes are throttled. After `signal` aborts, a delayed one is dropped. */
export function createPersistOptions(
  userId: string,
  signal?: AbortSignal,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => (signal?.aborted ? undefined : AsyncStorage.setItem(key, value)),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
      key: getAccountStorageKey(userId, 'queries'),
      serialize: serializeQueryCache,
    }),
    buster: CACHE_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
