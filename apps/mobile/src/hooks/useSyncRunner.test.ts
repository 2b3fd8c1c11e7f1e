import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getSession } from '@/state/sessionStore';
import { enqueueOperation, useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import { API_URL, createTestUser, mockServer, renderHookWithProviders } from '@/testing';
import { createSaveOperation, createTestMeal } from '@/testing/mealFixtures';
import { mockJournalApi } from '@/testing/mockJournalApi';

import { flushSyncQueue, useSyncRunner } from './useSyncRunner';

function enqueuePhotoMeal() {
  return enqueueOperation(createSaveOperation(createTestMeal(), { localPhoto: 'lunch.jpg' }));
}

test('the local photo is deleted once its meal is on the server', async () => {
  mockJournalApi();
  const { services } = await renderHookWithProviders(useSyncRunner);

  await enqueuePhotoMeal();
  await flushSyncQueue();

  expect(services.photoFiles.deletePhoto).toHaveBeenCalledWith('lunch.jpg');
});

describe.each([
  { fault: 'an unreachable server', createResponse: () => HttpResponse.error() },
  { fault: "a proxy's 404 page", createResponse: () => HttpResponse.html('', { status: 404 }) },
  { fault: 'a captive portal', createResponse: () => HttpResponse.html('<h1>Sign in</h1>') },
])('after $fault', ({ createResponse }) => {
  beforeEach(async () => {
    mockServer.use(http.all(`${API_URL}/*`, createResponse));
    await renderHookWithProviders(useSyncRunner);
  });

  test('a save stays queued for a retry', async () => {
    await enqueuePhotoMeal();

    await flushSyncQueue();

    expect(useSyncQueueStore.getState().items).toMatchObject([{ rejectionCode: null }]);
  });

  test('a deletion stays unsynced', async () => {
    await enqueueOperation({ type: 'deleteMeal', entryId: 'meal' });

    expect(await flushSyncQueue()).toBe(1);
  });
});

describe('after a 401', () => {
  async function expireSessionDuringSync() {
    mockServer.use(
      http.post(`${API_URL}/media`, () =>
        HttpResponse.json({ code: 'unauthenticated' }, { status: 401 }),
      ),
    );
    const { services, unmountAsync } = await renderHookWithProviders(useSyncRunner);
    await enqueuePhotoMeal();
    await waitFor(() => expect(getSession()).toBeNull());
    await unmountAsync();
    return { services, server: mockJournalApi() };
  }

  test('the local photo stays', async () => {
    const { services } = await expireSessionDuringSync();

    expect(services.photoFiles.deletePhoto).not.toHaveBeenCalled();
  });

  test('the queue stays on the phone with its format version', async () => {
    await expireSessionDuringSync();

    const storedJson = await AsyncStorage.getItem(`accounts/${createTestUser().id}/sync-queue`);

    expect(JSON.parse(storedJson ?? '')).toMatchObject({ version: 1, state: { items: [{}] } });
  });

  test('the queue is sent when the same account signs in', async () => {
    const { server } = await expireSessionDuringSync();

    await renderHookWithProviders(useSyncRunner);
    await flushSyncQueue();

    expect(server.meals.size).toBe(1);
  });

  test('the queue is not sent as another account', async () => {
    const { server } = await expireSessionDuringSync();

    await renderHookWithProviders(useSyncRunner, { user: createTestUser({ id: 'other-user' }) });
    await flushSyncQueue();

    expect(server.meals.size).toBe(0);
  });
});
