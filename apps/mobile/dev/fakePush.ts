import { create } from 'zustand';

import type { PushPrefs, PushService } from '@/services';

import { getDevFlag } from './devFlags';

const handlers = new Set<() => void>();

export const useFakePushPrefs = create<PushPrefs>(() => ({ reminderTime: null }));

async function hasPermission(): Promise<boolean> {
  return !(await getDevFlag('dev-notifications-denied'));
}

export const fakePush: PushService = {
  hasPermission,
  register: hasPermission,
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  setPrefs: async (prefs) => useFakePushPrefs.setState(prefs),
};

/** Simulates a reminder that is delivered and tapped. */
export function emitReminder(): void {
  handlers.forEach((handler) => handler());
}
