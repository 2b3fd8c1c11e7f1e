import { Platform } from 'react-native';

import type { AppServices, PhotoSource } from '@/services';
import { nativeServices } from '@/services/nativeServices';

import { browserServices } from './browser/browserServices';
import { getDevFlag } from './devFlags';
import { fakeBilling } from './fakeBilling';
import { fakePush } from './fakePush';

async function requestPermission(source: PhotoSource): Promise<boolean> {
  const isDenied = await getDevFlag('dev-permission-denied');
  return !isDenied && nativeServices.photoPicker.requestPermission(source);
}

export const devServices: AppServices = {
  ...nativeServices,
  ...(Platform.OS === 'web' && browserServices),
  photoPicker: { ...nativeServices.photoPicker, requestPermission },
  billing: fakeBilling,
  push: fakePush,
};
