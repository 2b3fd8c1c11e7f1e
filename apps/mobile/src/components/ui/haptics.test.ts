import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { triggerHaptic } from './haptics';

jest.mock('expo-haptics');

test("a selection uses the platform's own touch feedback", () => {
  const expectedFunction = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;

  triggerHaptic('selection');

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
