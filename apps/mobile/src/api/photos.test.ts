import { act } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL, createFakeServices, mockServer, renderHookWithProviders } from '@/testing';

import { uploadLocalPhoto, useUploadPhoto } from './photos';

test('an upload returns the photo key', async () => {
  mockServer.use(http.post(`${API_URL}/media`, () => HttpResponse.json({ photoKey: 'key-1' })));
  const { result } = await renderHookWithProviders(useUploadPhoto);

  const photoKey = await act(() => result.current.mutateAsync('photo.jpg'));

  expect(photoKey).toBe('key-1');
});

test('a missing file is a permanent error', async () => {
  const photoFiles = { ...createFakeServices().photoFiles, createUploadPart: async () => null };

  const upload = uploadLocalPhoto(photoFiles, 'photo.jpg', { userId: 'user-1' });

  await expect(upload).rejects.toMatchObject({ code: 'photo_file_missing', isTransient: false });
});
