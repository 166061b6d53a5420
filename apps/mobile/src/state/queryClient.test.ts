import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { SAMPLE_TEMPLATES } from '../../dev/inMemoryBackend';
import { ApiError } from '../api/apiError';
import { createPersistOptions, createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

const { layersJson, ...summary } = SAMPLE_TEMPLATES.find(({ language }) => language === 'ta');
const PAGE = { items: Array(30).fill(summary), nextCursor: 'next', totalCount: 300 };

beforeEach(() => AsyncStorage.clear());

function getListKey(index) {
  return queryKeys.templates({ categoryId: `category-${index}` });
}

/** Returns a client with 400 lists of 10 pages; a higher index was loaded later. */
function createBrowsedClient() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.credits, { balance: 3 }, { updatedAt: 1 });
  for (let index = 0; index < 400; index++) {
    const list = { pages: Array(10).fill(PAGE), pageParams: [null, ...Array(9).fill('next')] };
    queryClient.setQueryData(getListKey(index), list, { updatedAt: 2 + index });
  }
  return queryClient;
}

async function restoreAfterRelaunch(queryClient, userId = 'user-1') {
  await persistQueryClientSave({ queryClient, ...createPersistOptions('user-1') });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(userId) });
  return restoredClient;
}

test("hundreds of lists and pages stay under half of Android's limit for one value", async () => {
  await restoreAfterRelaunch(createBrowsedClient());

  const json = await AsyncStorage.getItem('account:user-1:queries');

  expect(Buffer.byteLength(json)).toBeLessThan(ANDROID_MAX_VALUE_BYTES / 2);
});

test('the most recent lists keep their first page', async () => {
  const restoredClient = await restoreAfterRelaunch(createBrowsedClient());

  expect(restoredClient.getQueryData(getListKey(399))).toEqual({
    pages: [PAGE],
    pageParams: [null],
  });
});

test('the oldest lists are evicted', async () => {
  const restoredClient = await restoreAfterRelaunch(createBrowsedClient());

  expect(restoredClient.getQueryData(getListKey(0))).toBeUndefined();
});

test('browsing never evicts a query that is not a list', async () => {
  const restoredClient = await restoreAfterRelaunch(createBrowsedClient());

  expect(restoredClient.getQueryData(queryKeys.credits)).toEqual({ balance: 3 });
});

test("another account does not restore an account's cache", async () => {
  const restoredClient = await restoreAfterRelaunch(createBrowsedClient(), 'user-2');

  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});

test('data whose refetch failed is still stored', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.credits, { balance: 4 }, { updatedAt: 1 });
  await queryClient.prefetchQuery({
    queryKey: queryKeys.credits,
    queryFn: () => Promise.reject(new ApiError('not_found', 404)),
  });

  const restoredClient = await restoreAfterRelaunch(queryClient);

  expect(restoredClient.getQueryData(queryKeys.credits)).toEqual({ balance: 4 });
});

test('a query that opts out is not stored', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey: queryKeys.imageFile('artwork/diya.webp'),
    queryFn: () => 'file:///documents/artwork/diya.webp',
    meta: { isPersisted: false },
  });

  const restoredClient = await restoreAfterRelaunch(queryClient);

  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});
