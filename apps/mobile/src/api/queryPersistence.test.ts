import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { endSession, startSession } from '@/state/sessionStore';
import { createTestUser, TEST_TOKEN } from '@/testing';

import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

const user = createTestUser();
// 900 kB in UTF-8, so that only one fits within the size limit.
const LARGE_TEXT = '豆'.repeat(300_000);

let queryClient: QueryClient;

async function saveAndRestore(restoredUserId = user.id): Promise<QueryClient> {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(user.id) });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(restoredUserId),
  });
  return restoredClient;
}

function getQueryKeys(client: QueryClient) {
  return client
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey);
}

beforeEach(async () => {
  queryClient = createQueryClient();
  await startSession({ token: TEST_TOKEN, user });
});

test('cached data survives a restart', async () => {
  queryClient.setQueryData(['meals'], ['Oats']);

  const restoredClient = await saveAndRestore();

  expect(restoredClient.getQueryData(['meals'])).toEqual(['Oats']);
});

test('another account restores nothing', async () => {
  queryClient.setQueryData(['meals'], ['Oats']);

  const restoredClient = await saveAndRestore('other-user');

  expect(getQueryKeys(restoredClient)).toEqual([]);
});

test('data whose refresh failed is restored without the error', async () => {
  queryClient.setQueryData(['meals'], ['Oats']);
  await queryClient.prefetchQuery({
    queryKey: ['meals'],
    queryFn: () => Promise.reject(new Error('Server unreachable')),
    staleTime: 0,
  });

  const restoredClient = await saveAndRestore();

  expect(restoredClient.getQueryState(['meals'])).toMatchObject({ data: ['Oats'], error: null });
});

test('only the first page of an infinite list is stored', async () => {
  queryClient.setQueryData(['feed'], {
    pages: ['first', 'second'],
    pageParams: [undefined, 'cursor'],
  });

  const restoredClient = await saveAndRestore();

  expect(restoredClient.getQueryData(['feed'])).toEqual({ pages: ['first'], pageParams: [null] });
});

test('a query can opt out', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['search'],
    queryFn: () => [],
    meta: { persistence: 'never' },
  });

  const restoredClient = await saveAndRestore();

  expect(getQueryKeys(restoredClient)).toEqual([]);
});

test('a full cache drops the oldest query', async () => {
  queryClient.setQueryData(['older'], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], LARGE_TEXT, { updatedAt: 2 });

  const restoredClient = await saveAndRestore();

  expect(getQueryKeys(restoredClient)).toEqual([['newer']]);
});

test('a full cache keeps a priority query over a newer one', async () => {
  queryClient.setQueryDefaults(['older'], { meta: { persistence: 'priority' } });
  queryClient.setQueryData(['older'], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], LARGE_TEXT, { updatedAt: 2 });

  const restoredClient = await saveAndRestore();

  expect(getQueryKeys(restoredClient)).toEqual([['older']]);
});

test('nothing is written after sign-out', async () => {
  queryClient.setQueryData(['meals'], ['Oats']);
  endSession();

  await saveAndRestore();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
