import { deepStrictEqual } from 'node:assert';

import fc from 'fast-check';

import type { GutRecord } from '@/api/generated';
import { type JournalCache, SyncQueueHarness } from '@/testing/SyncQueueHarness';

interface ExpectedMeal {
  dishName: string;
  photo: string | null;
}
type ExpectedGutRecord = Pick<GutRecord, 'note' | 'mealIds'>;

const TOO_LONG_DISH_NAME = 'x'.repeat(101);

/** Drives a queue with user actions and faults, and tracks the journal that the user intended. */
class Simulation {
  readonly harness = new SyncQueueHarness();
  readonly expected = {
    meals: {} as Record<string, ExpectedMeal>,
    gutRecords: {} as Record<string, ExpectedGutRecord>,
  };
  pendingRefetch: JournalCache | null = null;

  saveMeal(id: string, dishName: string, newPhoto: string | null = null) {
    const displayedMeal = this.harness.getDisplayedMeals().find((meal) => meal.id === id);
    this.expected.meals[id] = {
      dishName,
      photo: newPhoto ?? this.expected.meals[id]?.photo ?? null,
    };
    this.harness.saveMeal(
      {
        id,
        dishName,
        photoKey: newPhoto ? null : (displayedMeal?.photoKey ?? null),
        isNutritionOutdated: true,
      },
      {
        localPhoto: newPhoto ?? displayedMeal?.localPhoto ?? null,
        shouldReanalyze: displayedMeal !== undefined,
      },
    );
  }

  deleteMeal(id: string) {
    delete this.expected.meals[id];
    for (const record of Object.values(this.expected.gutRecords)) {
      record.mealIds = record.mealIds.filter((mealId) => mealId !== id);
    }
    this.harness.enqueueOperation({ type: 'deleteMeal', entryId: id });
  }

  saveGutRecord(id: string, note: string) {
    const mealIds = Object.keys(this.expected.meals).slice(-2);
    this.expected.gutRecords[id] = { note, mealIds };
    this.harness.saveGutRecord({ id, note, mealIds });
  }

  deleteGutRecord(id: string) {
    delete this.expected.gutRecords[id];
    this.harness.enqueueOperation({ type: 'deleteGutRecord', entryId: id });
  }

  /** Corrects the invalid meals, as a user would, and delivers every remaining request. */
  async drainQueue() {
    for (const [id, { dishName }] of Object.entries(this.expected.meals)) {
      if (dishName === TOO_LONG_DISH_NAME) {
        this.saveMeal(id, 'corrected');
      }
    }
    void this.harness.runner.flush();
    await this.harness.deliverAllRequests();
    // A purged photo is uploaded again on the retry that follows its 404.
    void this.harness.runner.flush();
    await this.harness.deliverAllRequests();
  }

  getDisplayedJournal() {
    return this.summarizeJournal(
      this.harness.getDisplayedMeals(),
      this.harness.getDisplayedGutRecords(),
    );
  }

  getServerJournal() {
    const { meals, gutRecords } = this.harness.readServer();
    return this.summarizeJournal(meals.results, gutRecords.results);
  }

  private summarizeJournal(
    meals: { id: string; dishName: string; photoKey: string | null; localPhoto?: string | null }[],
    gutRecords: GutRecord[],
  ) {
    const { photos } = this.harness.server;
    return {
      meals: Object.fromEntries(
        meals.map(({ id, dishName, photoKey, localPhoto }) => [
          id,
          { dishName, photo: localPhoto ?? (photoKey && photos.get(photoKey)) },
        ]),
      ),
      gutRecords: Object.fromEntries(
        gutRecords.map(({ id, note, mealIds }) => [id, { note, mealIds }]),
      ),
    };
  }
}

/** `value` is unique in its sequence. The ids name an existing entry, or a new one if none exists. */
interface StepInput {
  value: string;
  mealId: string;
  recordId: string;
}

const STEPS = {
  createTestMeal: (simulation, { value }) => simulation.saveMeal(value, value),
  createPhotoMeal: (simulation, { value }) => simulation.saveMeal(value, value, `${value}.jpg`),
  editMeal: (simulation, { mealId, value }) => simulation.saveMeal(mealId, value),
  changePhoto: (simulation, { mealId, value }) =>
    simulation.saveMeal(mealId, value, `${value}.jpg`),
  saveInvalidMeal: (simulation, { mealId }) => simulation.saveMeal(mealId, TOO_LONG_DISH_NAME),
  deleteMeal: (simulation, { mealId }) => simulation.deleteMeal(mealId),
  createTestGutRecord: (simulation, { value }) => simulation.saveGutRecord(value, value),
  editGutRecord: (simulation, { recordId, value }) => simulation.saveGutRecord(recordId, value),
  deleteGutRecord: (simulation, { recordId }) => simulation.deleteGutRecord(recordId),
  deliverOldestRequest: ({ harness }) => harness.deliverRequest(0),
  deliverNewestRequest: ({ harness }) => harness.deliverRequest(-1),
  deliverAllRequests: ({ harness }) => harness.deliverAllRequests(),
  dropRequest: ({ harness }) => harness.failRequest(),
  dropResponse: ({ harness }) => harness.dropResponse(),
  runRetryTimers: () => jest.runOnlyPendingTimers(),
  purgeUnusedPhotos: ({ harness }) => harness.server.purgeUnusedPhotos(),
  restartBeforeRequestArrives: ({ harness }) => harness.restartApp(),
  restartBeforeResponseArrives: ({ harness }) => {
    harness.pendingRequests.forEach((request) => request.execute());
    harness.restartApp();
  },
  startRefetch: (simulation) => {
    simulation.pendingRefetch = simulation.harness.readServer();
  },
  finishRefetch: ({ harness, pendingRefetch }) => {
    harness.cache = pendingRefetch ?? harness.cache;
  },
} satisfies Record<string, (simulation: Simulation, input: StepInput) => unknown>;

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])),
    targetIndex: fc.nat(5),
  }),
  { maxLength: 50, size: 'max' },
);

function selectId(entries: object, targetIndex: number): string | undefined {
  const ids = Object.keys(entries);
  return ids[targetIndex % ids.length];
}

test('the server ends equal to what the user saw, after any sequence of changes and faults', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = new Simulation();
    const { expected, harness } = simulation;

    for (const [stepIndex, { name, targetIndex }] of steps.entries()) {
      const value = `step-${stepIndex}`;
      const mealId = selectId(expected.meals, targetIndex) ?? value;
      const recordId = selectId(expected.gutRecords, targetIndex) ?? value;
      await STEPS[name](simulation, { value, mealId, recordId });
      // This runs 25,000 times, and Jest's toEqual is several times slower.
      deepStrictEqual(simulation.getDisplayedJournal(), expected);
    }
    await simulation.drainQueue();

    expect(simulation.getDisplayedJournal()).toEqual(expected);
    expect(simulation.getServerJournal()).toEqual(expected);
    expect(harness.store.getState().items).toEqual([]);
    expect(harness.localPhotos.size).toBe(0);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 1_000 });
});
