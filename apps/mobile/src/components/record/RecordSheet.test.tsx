import { act, screen, waitFor } from '@testing-library/react-native';

import type { AppServices } from '@/services';
import { getDraft, putDraft } from '@/state/meal-drafts/mealDraftStore';
import { openRecordSheet } from '@/state/recordSheetStore';
import { enqueueOperation } from '@/state/sync-queue/syncQueueStore';
import { createFakeServices, pressButton, renderWithProviders, setOnline } from '@/testing';
import {
  createAiMeal,
  createEmptyDraft,
  findRouteDraft,
  mockMealEntryApi,
} from '@/testing/mealDraftFixtures';

import { RecordSheet } from './RecordSheet';

interface SheetOptions {
  date?: string;
  photoPicker?: Partial<AppServices['photoPicker']>;
}

async function renderOpenSheet({ date, photoPicker }: SheetOptions = {}) {
  const { getCurrentRoute, services } = await renderWithProviders(<RecordSheet />, {
    services: { photoPicker: { ...createFakeServices().photoPicker, ...photoPicker } },
  });
  await act(async () => openRecordSheet(date));
  await screen.findByText('Analyses left');

  return { findOpenedDraft: () => findRouteDraft(getCurrentRoute), services };
}

beforeEach(() => mockMealEntryApi({ usedCount: 2, frequentMeals: [createAiMeal()] }));

test('the sheet shows the analyses left', async () => {
  await renderOpenSheet();

  expect(screen.getByText('3/5 today')).toBeOnTheScreen();
});

test.each(['Camera', 'Library'])('%s leads to the analysis of the photo', async (buttonName) => {
  const { findOpenedDraft } = await renderOpenSheet();

  await pressButton(buttonName);

  expect(await findOpenedDraft()).toMatchObject({
    routeName: 'Analyzing',
    localPhoto: 'photo-1.jpg',
  });
});

test('offline, a photo leads to manual entry', async () => {
  const { findOpenedDraft } = await renderOpenSheet();
  setOnline(false);

  await pressButton('Camera');

  expect(await findOpenedDraft()).toMatchObject({
    routeName: 'ReviewMeal',
    localPhoto: 'photo-1.jpg',
  });
});

test('at the limit, Camera explains the limit before it opens the picker', async () => {
  mockMealEntryApi({ usedCount: 5 });
  const { services } = await renderOpenSheet();

  await pressButton('Camera');

  expect(await screen.findByText('No analyses left today')).toBeOnTheScreen();
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

test('at the limit, a photo can be added to a manual entry', async () => {
  mockMealEntryApi({ usedCount: 5 });
  const { findOpenedDraft } = await renderOpenSheet();

  await pressButton('Camera');
  await pressButton('Add a photo first');

  expect(await findOpenedDraft()).toMatchObject({
    routeName: 'ReviewMeal',
    localPhoto: 'photo-1.jpg',
  });
});

test('at the limit, a draft whose photo was never uploaded resumes as a manual entry', async () => {
  mockMealEntryApi({ usedCount: 5 });
  const { findOpenedDraft } = await renderOpenSheet();
  const draft = createEmptyDraft({ routeName: 'Analyzing', localPhoto: 'draft.jpg' });
  act(() => putDraft({ ...draft, hasUnsavedChanges: true }));

  await pressButton('Resume draft');

  expect((await findOpenedDraft())?.routeName).toBe('ReviewMeal');
});

test('a denied permission offers the system settings', async () => {
  const { services } = await renderOpenSheet({
    photoPicker: { requestPermission: async () => false },
  });

  await pressButton('Camera');
  await pressButton('Open Settings');

  await waitFor(() => expect(services.systemSettings.openSettings).toHaveBeenCalled());
});

test('a meal added from a past day is on that day', async () => {
  const { findOpenedDraft } = await renderOpenSheet({ date: '2026-12-24' });

  await pressButton('Manual entry');

  expect((await findOpenedDraft())?.baseMeal.localDate).toBe('2026-12-24');
});

test('Log again opens a copy with the photo, source and ranges of the original', async () => {
  const { id, photoKey, source, nutrition } = createAiMeal();
  const { findOpenedDraft } = await renderOpenSheet();

  await pressButton('Log Chickpea curry again');

  const draft = await findOpenedDraft();
  expect(draft?.baseMeal).toMatchObject({ photoKey, source, nutrition });
  expect(draft?.baseMeal.id).not.toBe(id);
});

test('Log again omits a meal whose deletion is queued', async () => {
  await renderOpenSheet();
  await screen.findByText('Log again');

  await act(() => enqueueOperation({ type: 'deleteMeal', entryId: createAiMeal().id }));

  expect(screen.queryByText('Log again')).not.toBeOnTheScreen();
});

test('starting another meal keeps an unfinished draft', async () => {
  const { findOpenedDraft } = await renderOpenSheet();
  const draft = createEmptyDraft({ hasUnsavedChanges: true });
  act(() => putDraft(draft));

  await pressButton('Manual entry');
  await findOpenedDraft();

  expect(getDraft(draft.baseMeal.id)).toEqual(draft);
});

test('discarding a draft deletes its photo', async () => {
  const { services } = await renderOpenSheet();
  act(() => putDraft(createEmptyDraft({ hasUnsavedChanges: true, localPhoto: 'draft.jpg' })));

  await pressButton(/^Discard draft/);
  await pressButton('Discard');

  await waitFor(() => expect(services.photoFiles.deletePhoto).toHaveBeenCalledWith('draft.jpg'));
});

test('progress is shown until the picked photo is ready', async () => {
  await renderOpenSheet({ photoPicker: { pickPhoto: () => new Promise(() => {}) } });

  await pressButton('Camera');

  expect(await screen.findByText('Getting your photo…')).toBeOnTheScreen();
});
