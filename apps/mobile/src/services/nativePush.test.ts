import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from './nativePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const reminderResponse = {
  notification: { request: { identifier: 'daily-reminder' } },
} as Notifications.NotificationResponse;
const triggersById = new Map<string, Notifications.NotificationTriggerInput>();

beforeEach(() => {
  triggersById.clear();
  notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    const identifier = request.identifier ?? `generated-${triggersById.size}`;
    triggersById.set(identifier, request.trigger);
    return identifier;
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    triggersById.delete(identifier);
  });
});

test('register resolves to whether the permission is granted', async () => {
  expect(await nativePush.register()).toBe(true);
});

test('only Android gets a notification channel', async () => {
  await nativePush.register();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['reminders'], ios: [] }));
});

test('a new time replaces the daily reminder', async () => {
  await nativePush.setPrefs({ reminderTime: '19:00' });

  await nativePush.setPrefs({ reminderTime: '08:05' });

  expect([...triggersById.values()]).toEqual([
    { type: 'daily', channelId: 'reminders', hour: 8, minute: 5 },
  ]);
});

test('a cancellation also removes a reminder that is still being scheduled', async () => {
  await Promise.all([
    nativePush.setPrefs({ reminderTime: '19:00' }),
    nativePush.setPrefs({ reminderTime: null }),
  ]);

  expect(triggersById.size).toBe(0);
});

test('a failed update does not block the next one', async () => {
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorized'));
  await Promise.allSettled([nativePush.setPrefs({ reminderTime: '19:00' })]);

  await nativePush.setPrefs({ reminderTime: '19:00' });

  expect(triggersById.size).toBe(1);
});

test('a tap while the app runs calls the handler', () => {
  const handler = jest.fn();
  nativePush.onReceive(handler);
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;

  listener(reminderResponse);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app is handled and cleared', () => {
  const handler = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(reminderResponse);

  nativePush.onReceive(handler);

  expect(handler).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
