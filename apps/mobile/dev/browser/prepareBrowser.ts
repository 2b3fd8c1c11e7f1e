import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { loadStoredPhotos } from './browserPhotoFiles';

export async function prepareBrowser(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
    loadStoredPhotos(),
  ]);
}
