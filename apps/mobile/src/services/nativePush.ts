import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { parseClockTime } from '@/utils/clockTime';

import type { PushService } from './types';

// Scheduling with the same identifier replaces the earlier request, so there is only one reminder.
const REMINDER_ID = 'daily-reminder';
const REMINDER_CHANNEL_ID = 'reminders';

let lastUpdate: Promise<unknown> = Promise.resolve();

async function createReminderChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: 'Daily reminder',
      importance: AndroidImportance.DEFAULT,
    });
  }
}

async function scheduleReminder(reminderTime: string): Promise<void> {
  const time = parseClockTime(reminderTime);
  await createReminderChannel();
  await scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title: 'What was on your plate today?', body: 'Tap to add it to your journal.' },
    trigger: {
      type: SchedulableTriggerInputTypes.DAILY,
      channelId: REMINDER_CHANNEL_ID,
      hour: time.getHours(),
      minute: time.getMinutes(),
    },
  });
}

async function cancelReminder(): Promise<void> {
  await cancelScheduledNotificationAsync(REMINDER_ID);
  await dismissNotificationAsync(REMINDER_ID);
}

async function hasPermission(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

export const nativePush: PushService = {
  hasPermission,

  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createReminderChannel();
    return (await hasPermission()) || (await requestPermissionsAsync()).granted;
  },

  onReceive(handler) {
    function handleResponse(response: NotificationResponse | null): void {
      if (response?.notification.request.identifier === REMINDER_ID) {
        clearLastNotificationResponse();
        handler();
      }
    }

    // Without this, a notification that is due while the app is in the foreground is discarded.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    // The tap that launched the app occurred before any listener existed.
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },

  setPrefs({ reminderTime }) {
    // In call order: a schedule request must not complete after the cancellation at sign-out.
    const update = Promise.allSettled([lastUpdate]).then(() =>
      reminderTime ? scheduleReminder(reminderTime) : cancelReminder(),
    );
    lastUpdate = update;
    return update;
  },
};
