import { act } from '@testing-library/react-native';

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
  const { result, unmountAsync } = await renderWithPicker(() => usePhotoPicker('meal'), overrides);
  const pickerResult = await act(() => result.current.pickPhoto('camera'));
  await unmountAsync();
  return pickerResult;
}

test('a picked photo is moved to permanent storage', async () => {
  const result = await pickMealPhoto({ pickPhoto: async () => temporaryPhoto });

  expect(result).toEqual({ status: 'picked', photo: savedPhoto });
});

test('a denied permission is reported', async () => {
  const result = await pickMealPhoto({ requestPermission: async () => false });

  expect(result).toEqual({ status: 'denied' });
});

test('closing the picker is reported as canceled', async () => {
  const result = await pickMealPhoto({ pickPhoto: async () => null });

  expect(result).toEqual({ status: 'canceled' });
});

test('an unreadable photo is reported as failed', async () => {
  const result = await pickMealPhoto({
    pickPhoto: () => Promise.reject(new Error('Decode error')),
  });

  expect(result).toEqual({ status: 'failed' });
});

describe('after Android has destroyed the activity', () => {
  const getPendingPhoto = async () => temporaryPhoto;

  test('the feature that opened the picker receives the photo', async () => {
    const onPhoto = jest.fn();
    await pickMealPhoto();

    await renderWithPicker(() => useRecoveredPhoto('meal', onPhoto), { getPendingPhoto });

    expect(onPhoto).toHaveBeenCalledWith(savedPhoto, {});
  });

  test('another feature does not receive the photo', async () => {
    const onPhoto = jest.fn();
    await pickMealPhoto();

    await renderWithPicker(() => useRecoveredPhoto('avatar', onPhoto), { getPendingPhoto });

    expect(onPhoto).not.toHaveBeenCalled();
  });
});
