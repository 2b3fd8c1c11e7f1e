import { createApiError } from '@/testing/FakeJournalServer';
import { flushPromises, SyncQueueHarness } from '@/testing/SyncQueueHarness';

let harness: SyncQueueHarness;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  harness = new SyncQueueHarness();
  harness.saveMeal({ id: 'meal', isNutritionOutdated: true }, { shouldReanalyze: true });
});

test('a reanalysis after the save clears the outdated mark', async () => {
  await harness.deliverAllRequests();

  expect(harness.getDisplayedMeals()).toMatchObject([{ isNutritionOutdated: false }]);
});

test('two consecutive saves request one reanalysis', async () => {
  harness.saveMeal({ id: 'meal', isNutritionOutdated: true });

  const requestNames = await harness.deliverAllRequests();

  expect(requestNames).toEqual(['saveMeal', 'saveMeal', 'reanalyzeMeal']);
});

test('a reanalysis in flight does not block another entry', async () => {
  await harness.deliverRequest();

  harness.saveGutRecord({ mealIds: ['meal'] });

  expect(harness.getPendingRequestNames()).toEqual(['reanalyzeMeal', 'saveGutRecord']);
});

test.each([
  { status: 429, code: 'quota_exceeded' },
  { status: 504, code: 'model_timeout' },
])('a reanalysis that fails with $code leaves only the outdated mark', async ({ status, code }) => {
  await harness.deliverRequest();

  await harness.failRequest(createApiError(status, code));

  expect(harness.getDisplayedMeals()).toMatchObject([
    { isNutritionOutdated: true, isReanalyzing: false, syncStatus: 'synced' },
  ]);
});

test('a reanalysis without a response is retried', async () => {
  await harness.deliverRequest();

  await harness.failRequest();
  jest.runOnlyPendingTimers();

  expect(harness.getPendingRequestNames()).toEqual(['reanalyzeMeal']);
});

test('a late reanalysis response does not restore a deleted meal', async () => {
  await harness.deliverRequest();
  const deliverReanalysisResponse = harness.pendingRequests.shift()?.execute();
  harness.enqueueOperation({ type: 'deleteMeal', entryId: 'meal' });
  await harness.deliverAllRequests();

  deliverReanalysisResponse?.();
  await flushPromises();

  expect(harness.getDisplayedMeals()).toEqual([]);
});
