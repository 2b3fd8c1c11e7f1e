import { useEffect } from 'react';

import { useNotificationPrefsQuery } from '@/api/notificationPrefs';
import { useServices } from '@/services';
import { openRecordSheet } from '@/state/recordSheetStore';
import { useSessionStore } from '@/state/sessionStore';

import { usePushPermission } from './usePushPermission';

function logPushError(error: unknown): void {
  console.warn('Failed to update the daily reminder', error);
}

/** Keeps the phone's reminder equal to the account's preferences. Mount it once. */
export function useDailyReminder(): void {
  const { push } = useServices();
  const { isGranted, requestPermission } = usePushPermission();
  const { reminder: isEnabled, reminderTime } = useNotificationPrefsQuery().data ?? {};

  useEffect(() => push.onReceive(() => openRecordSheet()), [push]);

  // The reminder may have been turned on from another phone.
  useEffect(() => {
    if (isEnabled) {
      requestPermission().catch(logPushError);
    }
  }, [isEnabled, requestPermission]);

  useEffect(() => {
    if (reminderTime !== undefined && isGranted !== undefined) {
      const prefs = { reminderTime: isEnabled && isGranted ? reminderTime : null };
      push.setPrefs(prefs).catch(logPushError);
    }
  }, [isEnabled, isGranted, push, reminderTime]);

  // Not an effect's cleanup, which also runs when Android destroys the activity.
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (!session) {
          push.setPrefs({ reminderTime: null }).catch(logPushError);
        }
      }),
    [push],
  );
}
