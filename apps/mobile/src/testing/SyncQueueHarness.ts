import { createStore } from 'zustand';

import { ApiError } from '@/api/errors';
import type { GutRecord, Meal } from '@/api/generated';
import { EMPTY_SNAPSHOT, overlayGutRecords, overlayMeals } from '@/state/sync-queue/overlay';
import { addOperation, EMPTY_QUEUE_STATE, removeOperation } from '@/state/sync-queue/queueState';
import { startSyncRunner } from '@/state/sync-queue/syncRunner';
import type { MealSave, Snapshot, SyncOperation, SyncTransport } from '@/state/sync-queue/types';

import { FakeJournalServer } from './FakeJournalServer';
import { createTestGutRecord } from './gutRecordFixtures';
import { createSaveOperation, createTestMeal } from './mealFixtures';

type PendingRequest = {
  name: keyof SyncTransport;
  /** Runs the request on the server and returns a function that delivers the response. */
  execute(): () => void;
  fail(error: unknown): void;
};

export type JournalCache = { meals: Snapshot<Meal>; gutRecords: Snapshot<GutRecord> };

const NETWORK_ERROR = new ApiError({ code: 'network_error', message: 'Network Error' });

/** Requires Jest's fake timers to leave `setImmediate` real. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Connects a sync queue to a fake server. Each request stays pending until the test settles it. */
export class SyncQueueHarness {
  readonly server = new FakeJournalServer();
  readonly localPhotos = new Set<string>();
  readonly pendingRequests: PendingRequest[] = [];
  cache: JournalCache = { meals: EMPTY_SNAPSHOT, gutRecords: EMPTY_SNAPSHOT };
  readonly store = createStore(() => EMPTY_QUEUE_STATE);
  runner = this.startRunner();

  enqueueOperation(operation: SyncOperation): void {
    this.store.setState((state) => addOperation(state, operation));
  }

  discardOperation(entryId: string): void {
    this.store.setState((state) => removeOperation(state, entryId));
  }

  saveMeal(fields: Partial<Meal>, options: Partial<MealSave> = {}): void {
    const save = createSaveOperation(createTestMeal(fields), options);
    if (save.localPhoto) {
      this.localPhotos.add(save.localPhoto);
    }
    this.enqueueOperation(save);
  }

  saveGutRecord(fields: Partial<GutRecord>): void {
    const { id, localDate, ...request } = createTestGutRecord(fields);
    this.enqueueOperation({ type: 'saveGutRecord', entryId: id, request });
  }

  getDisplayedMeals() {
    return overlayMeals(this.cache.meals, this.store.getState());
  }

  getDisplayedGutRecords() {
    return overlayGutRecords(this.cache.gutRecords, this.store.getState());
  }

  getPendingRequestNames(): string[] {
    return this.pendingRequests.map(({ name }) => name);
  }

  /** Returns what a refetch that starts now would store in the cache. */
  readServer(): JournalCache {
    const { sequence } = this.store.getState();
    return {
      meals: { results: [...this.server.meals.values()], sequence },
      gutRecords: { results: [...this.server.gutRecords.values()], sequence },
    };
  }

  async deliverRequest(index = 0): Promise<void> {
    const deliverResponse = this.pendingRequests.splice(index, 1)[0]?.execute();
    deliverResponse?.();
    await flushPromises();
  }

  /** Returns the names of the delivered requests, in order. */
  async deliverAllRequests(): Promise<string[]> {
    const requestNames = [];
    while (this.pendingRequests[0]) {
      requestNames.push(this.pendingRequests[0].name);
      await this.deliverRequest();
    }
    return requestNames;
  }

  async failRequest(error: unknown = NETWORK_ERROR): Promise<void> {
    this.pendingRequests.shift()?.fail(error);
    await flushPromises();
  }

  async dropResponse(): Promise<void> {
    this.pendingRequests[0]?.execute();
    await this.failRequest();
  }

  restartApp(): void {
    this.runner.stop();
    this.pendingRequests.length = 0;
    this.store.setState(JSON.parse(JSON.stringify(this.store.getState())));
    this.runner = this.startRunner();
  }

  private addRequest<Result>(name: keyof SyncTransport, handleRequest: () => Result) {
    return new Promise<Result>((resolve, reject) => {
      const execute = () => {
        try {
          const result = handleRequest();
          return () => resolve(result);
        } catch (error) {
          return () => reject(error);
        }
      };
      this.pendingRequests.push({ name, execute, fail: reject });
    });
  }

  private readLocalPhoto(localPhoto: string): string {
    if (!this.localPhotos.has(localPhoto)) {
      throw new Error(`Local photo ${localPhoto} does not exist`);
    }
    return localPhoto;
  }

  private startRunner() {
    const { server } = this;
    return startSyncRunner({
      store: this.store,
      transport: {
        uploadPhoto: (photo) =>
          this.addRequest('uploadPhoto', () => server.uploadPhoto(this.readLocalPhoto(photo))),
        saveMeal: (meal) => this.addRequest('saveMeal', () => server.saveMeal(meal)),
        reanalyzeMeal: (id) => this.addRequest('reanalyzeMeal', () => server.reanalyzeMeal(id)),
        deleteMeal: (id) => this.addRequest('deleteMeal', () => server.deleteEntry(id)),
        saveGutRecord: (id, request) =>
          this.addRequest('saveGutRecord', () => server.saveGutRecord(id, request)),
        deleteGutRecord: (id) => this.addRequest('deleteGutRecord', () => server.deleteEntry(id)),
      },
      onPhotoReleased: (photo) => this.localPhotos.delete(photo),
      onOperationSettled: () => undefined,
    });
  }
}
