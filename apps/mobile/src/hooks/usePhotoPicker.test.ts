import { act, screen } from '@testing-library/react-native';

import type { PhotoPickerService } from '@/services';
import { createFakeServices, renderHookWithProviders } from '@/testing';

import { usePhotoPicker, useRecoveredPhoto } from './usePhotoPicker';

const temporaryPhoto = { uri: 'file:///cache/picked.jpg', capturedAt: '2027-01-09T12:40:00.000Z' };
const savedPhoto = { path: 'photo-1.jpg', capturedAt: temporaryPhoto.capturedAt };

function renderWithPicker<Result>(useHook: () => Result, overrides: Partial<PhotoPickerService>) {
  const photoPicker = { ...createFakeServices().photoPicker, ...overrides };
  return renderHookWithProviders(useHook, { services: { photoPicker } });
}

async function pickMealPhoto(overrides: Partial<PhotoPickerService> = {}) {
  const onPhoto = jest.fn();
  const view = await renderWithPicker(() => usePhotoPicker('meal', onPhoto), overrides);
  await act(() => view.result.current.pickPhoto('camera'));
  return { ...view, onPhoto };
}

test('a picked photo is moved to permanent storage', async () => {
  const { onPhoto } = await pickMealPhoto({ pickPhoto: async () => temporaryPhoto });

  expect(onPhoto).toHaveBeenCalledWith(savedPhoto);
});

test('a denied permission opens the permission sheet', async () => {
  const { result } = await pickMealPhoto({ requestPermission: async () => false });

  expect(result.current.permissionSheetProps.deniedSource).toBe('camera');
});

test('a canceled picker delivers no photo', async () => {
  const { onPhoto } = await pickMealPhoto({ pickPhoto: async () => null });

  expect(onPhoto).not.toHaveBeenCalled();
});

test('an unreadable photo shows an error', async () => {
  await pickMealPhoto({ pickPhoto: () => Promise.reject(new Error('Decode error')) });

  expect(await screen.findByText(/couldn't open that photo/)).toBeOnTheScreen();
});

describe('after Android has destroyed the activity', () => {
  const getPendingPhoto = async () => temporaryPhoto;

  beforeEach(async () => {
    const { unmountAsync } = await pickMealPhoto();
    await unmountAsync();
  });

  test('the feature that opened the picker receives the photo', async () => {
    const onPhoto = jest.fn();

    await renderWithPicker(() => useRecoveredPhoto('meal', onPhoto), { getPendingPhoto });

    expect(onPhoto).toHaveBeenCalledWith(savedPhoto, {});
  });

  test('another feature does not receive the photo', async () => {
    const onPhoto = jest.fn();

    await renderWithPicker(() => useRecoveredPhoto('avatar', onPhoto), { getPendingPhoto });

    expect(onPhoto).not.toHaveBeenCalled();
  });
});
