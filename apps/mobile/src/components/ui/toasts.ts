import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { triggerHaptic } from './haptics';

const TOAST_DURATIONS_MS = { success: 2500, error: 5000 };

export type ToastType = keyof typeof TOAST_DURATIONS_MS;

// A toast renders below an open sheet, so callers close the sheet first.
function showToast(type: ToastType, text: string): void {
  Toast.show({ type, text1: text, visibilityTime: TOAST_DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(text);
  triggerHaptic(type);
}

export function showSuccessToast(text: string): void {
  showToast('success', text);
}

export function showErrorToast(text: string): void {
  showToast('error', text);
}
