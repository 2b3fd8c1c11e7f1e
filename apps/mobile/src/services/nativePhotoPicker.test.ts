import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const imagePicker = jest.requireMock('expo-image-picker');
const pickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///original.heic', exif: { DateTimeOriginal: '2027:01:09 12:40:00' } }],
};
const expectedPhoto = {
  uri: 'file:///resized.jpg',
  capturedAt: new Date(2027, 0, 9, 12, 40).toISOString(),
};

function mockDecodedImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: expectedPhoto.uri }));
  const resize = jest.fn();
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize,
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
  return { resize, saveAsync };
}

beforeEach(() => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(pickerResult);
  mockDecodedImage(800, 600);
});

test.each([
  { width: 4032, height: 3024, expectedSize: { width: 1280 } },
  { width: 3024, height: 4032, expectedSize: { height: 1280 } },
])(
  'the long side of $width × $height is reduced to 1280',
  async ({ width, height, expectedSize }) => {
    const { resize } = mockDecodedImage(width, height);

    await nativePhotoPicker.pickPhoto('library');

    expect(resize).toHaveBeenCalledWith(expectedSize);
  },
);

test('a small photo is not enlarged', async () => {
  const { resize } = mockDecodedImage(800, 600);

  await nativePhotoPicker.pickPhoto('library');

  expect(resize).not.toHaveBeenCalled();
});

test('a photo is encoded as JPEG at 80% quality', async () => {
  const { saveAsync } = mockDecodedImage(800, 600);

  await nativePhotoPicker.pickPhoto('library');

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the result has the capture time of the original', async () => {
  expect(await nativePhotoPicker.pickPhoto('library')).toEqual(expectedPhoto);
});

test("the picker's copy of the original is deleted", async () => {
  const originalCopy = new File(Paths.cache, 'original.heic');
  originalCopy.write('heic');
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: originalCopy.uri }] });

  await nativePhotoPicker.pickPhoto('library');

  expect(originalCopy.exists).toBe(false);
});

test('canceling the camera returns null', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto('camera')).toBeNull();
});

test('the camera requires its permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoPicker.requestPermission('camera')).toBe(false);
});

test('the library requires no permission', async () => {
  expect(await nativePhotoPicker.requestPermission('library')).toBe(true);
  expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a pending result is processed like a picked photo', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(pickerResult);

  expect(await nativePhotoPicker.getPendingPhoto()).toEqual(expectedPhoto);
});

test('a pending error gives no photo', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_PICKER', message: 'Failed' });

  expect(await nativePhotoPicker.getPendingPhoto()).toBeNull();
});
