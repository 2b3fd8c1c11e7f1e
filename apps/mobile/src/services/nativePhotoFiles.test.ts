import { File, Paths } from 'expo-file-system';

import { nativePhotoFiles } from './nativePhotoFiles';

const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

function saveTestPhoto(userId = 'user-1'): Promise<string> {
  const temporaryFile = new File(Paths.cache, 'picked.jpg');
  temporaryFile.write('jpeg');
  return nativePhotoFiles.savePhoto(userId, temporaryFile.uri);
}

function isStored(photoPath: string): boolean {
  return new File(nativePhotoFiles.getPhotoUri(photoPath)).exists;
}

test('a saved photo has a path relative to the document directory', async () => {
  const photoPath = await saveTestPhoto();

  expect(await new File(Paths.document, 'photos', photoPath).text()).toBe('jpeg');
});

test("React Native's FormData reads the upload part as a JPEG file", async () => {
  const photoPath = await saveTestPhoto();
  const formData = new NativeFormData();

  formData.append('file', await nativePhotoFiles.createUploadPart(photoPath));

  expect(formData.getParts()).toMatchObject([
    {
      uri: nativePhotoFiles.getPhotoUri(photoPath),
      headers: {
        'content-type': 'image/jpeg',
        'content-disposition': expect.stringMatching(/filename=".+\.jpg"/),
      },
    },
  ]);
});

test('a missing photo has no upload part', async () => {
  expect(await nativePhotoFiles.createUploadPart('user-1/missing.jpg')).toBeNull();
});

test('deleting a photo is idempotent', async () => {
  const photoPath = await saveTestPhoto();

  await nativePhotoFiles.deletePhoto(photoPath);
  await nativePhotoFiles.deletePhoto(photoPath);

  expect(isStored(photoPath)).toBe(false);
});

test("deleting an account's photos keeps those of another account", async () => {
  const photoPaths = [await saveTestPhoto('user-1'), await saveTestPhoto('user-2')];

  await nativePhotoFiles.deleteAccountPhotos('user-1');

  expect(photoPaths.map(isStored)).toEqual([false, true]);
});
