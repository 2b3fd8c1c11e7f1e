import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { parseCaptureTime } from '@/utils/exif';

import type { PhotoPickerService, TemporaryPhoto } from './types';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image is upright, whereas the picker's dimensions can be zero or unrotated.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    const original = image;
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    image = await context.renderAsync();
    original.release();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

/** The picker copies the full-size original, with its GPS position, to the cache directory. */
function deleteOriginalCopy(uri: string): void {
  const file = uri.startsWith('file:') ? new File(uri) : null;
  if (file?.exists) {
    file.delete();
  }
}

async function readPickerResult(
  result: ImagePicker.ImagePickerResult,
): Promise<TemporaryPhoto | null> {
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  try {
    return { uri: await compressPhoto(asset.uri), capturedAt: parseCaptureTime(asset.exif) };
  } finally {
    deleteOriginalCopy(asset.uri);
  }
}

export const nativePhotoPicker: PhotoPickerService = {
  async requestPermission(source) {
    // The system's library picker runs in its own process and needs no permission, so it also
    // works when photo access is limited or denied.
    return source === 'library' || (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async pickPhoto(source) {
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
        : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
    return readPickerResult(result);
  },

  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? readPickerResult(result) : null;
  },
};
