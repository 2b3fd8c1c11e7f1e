import { createApiError } from '@/testing/FakeJournalServer';
import { SyncQueueHarness } from '@/testing/SyncQueueHarness';

import { countUnsyncedEntries } from './queueState';

const VALIDATION_ERROR = createApiError(400, 'validation_error');

let harness: SyncQueueHarness;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  harness = new SyncQueueHarness();
});

describe('order', () => {
  test('sends the photo, then the meal, then the record that links it', async () => {
    harness.saveMeal({ id: 'meal', photoKey: null }, { localPhoto: 'lunch.jpg' });
    harness.saveGutRecord({ mealIds: ['meal'] });

    const requestNames = await harness.deliverAllRequests();

    expect(requestNames).toEqual(['uploadPhoto', 'saveMeal', 'saveGutRecord']);
  });

  test('a record waits while its meal is being retried', async () => {
    harness.saveMeal({ id: 'meal' });
    harness.saveGutRecord({ mealIds: ['meal'] });

    await harness.failRequest();

    expect(harness.getPendingRequestNames()).toEqual([]);
  });

  test('a server error on one entry does not block an unrelated entry', async () => {
    harness.saveMeal({});
    harness.saveGutRecord({});

    await harness.failRequest(createApiError(500, 'server_error'));

    expect(harness.getPendingRequestNames()).toEqual(['saveGutRecord']);
  });

  test('an edit made while the entry is being sent reaches the server', async () => {
    harness.saveMeal({ id: 'meal', dishName: 'Soup' });
    harness.saveMeal({ id: 'meal', dishName: 'Lentil soup' });

    await harness.deliverAllRequests();

    expect(harness.server.meals.get('meal')?.dishName).toBe('Lentil soup');
  });
});

describe('retries', () => {
  test('the retry delay doubles up to one minute', async () => {
    harness.saveMeal({});

    const delaysInSeconds = [];
    for (let attemptIndex = 0; attemptIndex < 8; attemptIndex += 1) {
      await harness.failRequest();
      const failedAt = Date.now();
      jest.advanceTimersToNextTimer();
      delaysInSeconds.push((Date.now() - failedAt) / 1000);
    }

    expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  test('flush resolves after a failed attempt and leaves the entry unsynced', async () => {
    harness.saveMeal({});

    await Promise.all([harness.runner.flush(), harness.failRequest()]);

    expect(countUnsyncedEntries(harness.store.getState())).toBe(1);
  });

  test('a 401 keeps the entry pending', async () => {
    harness.saveMeal({});

    await harness.failRequest(createApiError(401, 'unauthenticated'));

    expect(harness.getDisplayedMeals()).toMatchObject([{ syncStatus: 'pending' }]);
  });

  test('a stopped queue starts no further request', async () => {
    harness.saveMeal({ photoKey: null }, { localPhoto: 'lunch.jpg' });

    harness.runner.stop();

    expect(await harness.deliverAllRequests()).toEqual(['uploadPhoto']);
  });

  test('an edit does not restore a meal that another device deleted', async () => {
    harness.saveMeal({ id: 'meal' });
    await harness.deliverAllRequests();
    harness.server.deleteEntry('meal');

    harness.saveMeal({ id: 'meal', dishName: 'Edited' });
    await harness.deliverAllRequests();

    expect(harness.getDisplayedMeals()).toEqual([]);
  });
});

describe('photos', () => {
  beforeEach(async () => {
    harness.saveMeal({ photoKey: null }, { localPhoto: 'lunch.jpg' });
    await harness.deliverRequest();
  });

  test('the local photo stays after its upload', () => {
    expect([...harness.localPhotos]).toEqual(['lunch.jpg']);
  });

  test('the local photo is deleted once its meal is acknowledged', async () => {
    await harness.deliverRequest();

    expect([...harness.localPhotos]).toEqual([]);
  });

  test('a photo that the server no longer has is uploaded again', async () => {
    harness.server.purgeUnusedPhotos();

    await harness.deliverRequest();
    jest.runOnlyPendingTimers();

    expect(await harness.deliverAllRequests()).toEqual(['uploadPhoto', 'saveMeal']);
  });
});

describe('rejections', () => {
  beforeEach(async () => {
    harness.saveMeal({ id: 'meal' });
    harness.saveGutRecord({ id: 'record', mealIds: ['meal'] });
    await harness.failRequest(VALIDATION_ERROR);
    await harness.deliverAllRequests();
  });

  test('a rejected entry stays visible with its error code', () => {
    expect(harness.getDisplayedMeals()).toMatchObject([
      { syncStatus: 'rejected', rejectionCode: 'validation_error' },
    ]);
  });

  test('a rejected entry is not retried', async () => {
    await harness.runner.flush();

    expect(harness.getPendingRequestNames()).toEqual([]);
  });

  test('a rejected meal does not block the record that links it', () => {
    expect(harness.server.gutRecords.has('record')).toBe(true);
  });

  test('the link reaches the server once the rejected meal is saved again', async () => {
    harness.saveMeal({ id: 'meal' });
    await harness.deliverAllRequests();

    expect(harness.server.gutRecords.get('record')?.mealIds).toEqual(['meal']);
  });

  test('discarding a rejected new entry removes it', async () => {
    harness.discardOperation('meal');

    expect(harness.getDisplayedMeals()).toEqual([]);
  });

  test("discarding a rejected edit restores the server's copy", async () => {
    harness.saveGutRecord({ id: 'record', note: 'Rejected edit' });
    await harness.failRequest(VALIDATION_ERROR);

    harness.discardOperation('record');

    expect(harness.getDisplayedGutRecords()).toMatchObject([{ note: null, syncStatus: 'synced' }]);
  });
});

describe('refetches', () => {
  test('a refetch that started before an acknowledgement does not hide the entry', async () => {
    harness.saveMeal({ id: 'meal' });
    const staleCache = harness.readServer();
    await harness.deliverAllRequests();

    harness.cache = staleCache;

    expect(harness.getDisplayedMeals()).toMatchObject([{ id: 'meal', syncStatus: 'synced' }]);
  });

  test("a later refetch shows another device's deletion", async () => {
    harness.saveMeal({ id: 'meal' });
    await harness.deliverAllRequests();
    harness.server.deleteEntry('meal');

    harness.cache = harness.readServer();

    expect(harness.getDisplayedMeals()).toEqual([]);
  });
});
