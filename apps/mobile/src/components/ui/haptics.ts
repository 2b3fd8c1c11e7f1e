import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// On Android the functions above run the vibration motor, and ignore the touch feedback setting.
const ANDROID_EFFECTS = {
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  success: () => performAndroidHapticsAsync(AndroidHaptics.Confirm),
  error: () => performAndroidHapticsAsync(AndroidHaptics.Reject),
};

export function triggerHaptic(type: keyof typeof IOS_EFFECTS): void {
  const effects = Platform.OS === 'android' ? ANDROID_EFFECTS : IOS_EFFECTS;
  // A rejection on a device that lacks the effect needs no handling.
  void Promise.allSettled([effects[type]()]);
}
