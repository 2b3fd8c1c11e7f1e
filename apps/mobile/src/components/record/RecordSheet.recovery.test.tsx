import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { PhotoButton } from '@/components/review/PhotoButton';
import { putDraft } from '@/state/meal-drafts/mealDraftStore';
import { openRecordSheet } from '@/state/recordSheetStore';
import { pressButton, renderWithProviders } from '@/testing';
import { createEmptyDraft, findRouteDraft, mockMealEntryApi } from '@/testing/mealDraftFixtures';

import { RecordSheet } from './RecordSheet';

/** Android destroys the activity while the camera is open, so that `pickPhoto` never resolves. */
async function renderWithInterruptedCamera(element: ReactElement) {
  mockMealEntryApi();
  const { services, getCurrentRoute, rerenderAsync } = await renderWithProviders(element);
  const photoPicker = jest.mocked(services.photoPicker);
  photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));

  async function takePhotoAndRestart(buttonName: string) {
    await pressButton(buttonName);
    await waitFor(() => expect(photoPicker.pickPhoto).toHaveBeenCalled());
    photoPicker.getPendingPhoto.mockResolvedValue({ uri: 'file:///pending.jpg', capturedAt: null });
    await rerenderAsync(<RecordSheet key="restarted" />);
  }

  return { takePhotoAndRestart, findOpenedDraft: () => findRouteDraft(getCurrentRoute) };
}

test('a recovered photo is analyzed as a meal of the day that was selected', async () => {
  const { takePhotoAndRestart, findOpenedDraft } = await renderWithInterruptedCamera(
    <RecordSheet />,
  );
  await act(async () => openRecordSheet('2026-12-24'));

  await takePhotoAndRestart('Camera');

  expect(await findOpenedDraft()).toMatchObject({
    routeName: 'Analyzing',
    baseMeal: { localDate: '2026-12-24' },
  });
});

test('a recovered photo returns to the meal that was being edited', async () => {
  const draft = createEmptyDraft({ isNewMeal: false });
  const { takePhotoAndRestart, findOpenedDraft } = await renderWithInterruptedCamera(
    <PhotoButton mealId={draft.baseMeal.id} action="add" />,
  );
  act(() => putDraft(draft));
  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));

  await takePhotoAndRestart('Take a photo');

  expect(await findOpenedDraft()).toMatchObject({
    routeName: 'ReviewMeal',
    localPhoto: 'photo-1.jpg',
    baseMeal: { id: draft.baseMeal.id },
  });
});
