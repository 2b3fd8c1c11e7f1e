import { Linking, Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeAppleSignIn } from './nativeAppleSignIn';
import { nativePhotoFiles } from './nativePhotoFiles';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSharing } from './nativeSharing';
import { nativeTokenStorage } from './nativeTokenStorage';
import type { AppServices } from './types';

/** The services that both entries use. Importing expo-notifications logs a warning in Expo Go. */
export const nativeServices: Omit<AppServices, 'billing' | 'push'> = {
  appleSignIn: Platform.OS === 'ios' ? nativeAppleSignIn : null,
  tokenStorage: nativeTokenStorage,
  photoFiles: nativePhotoFiles,
  photoPicker: nativePhotoPicker,
  sharing: nativeSharing,
  systemSettings: { openSettings: () => Linking.openSettings() },
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
};
