import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function triggerHaptic(type: keyof typeof HAPTIC_EFFECTS): void {
  // A rejection on a device without haptic hardware needs no handling.
  void Promise.allSettled([HAPTIC_EFFECTS[type]()]);
}
