import { http, HttpResponse } from 'msw';

import type { NotificationPrefs } from '@/api/generated';
import type { PushService } from '@/services';
import { getTimezoneOffset } from '@/utils/dates';

import { API_URL } from './environment';
import { createFakeServices } from './fakeServices';
import { mockServer } from './mockServer';

export const PREFS_PATH = '/me/notification-prefs';

/** Serves the notification preferences. The returned object is the server's current copy. */
export function mockPrefsApi(overrides: Partial<NotificationPrefs> = {}): NotificationPrefs {
  const prefs = {
    comment: true,
    follow: true,
    save: true,
    reminder: false,
    reminderTime: '19:00',
    timezoneOffset: getTimezoneOffset(),
    ...overrides,
  };
  mockServer.use(
    http.get(API_URL + PREFS_PATH, () => HttpResponse.json(prefs)),
    http.put(API_URL + PREFS_PATH, async ({ request }) =>
      HttpResponse.json(Object.assign(prefs, await request.json())),
    ),
  );
  return prefs;
}

export function createDeniedPush(): PushService {
  return {
    ...createFakeServices().push,
    hasPermission: jest.fn(async () => false),
    register: jest.fn(async () => false),
  };
}
