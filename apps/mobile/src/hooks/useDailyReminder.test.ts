import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useRecordSheetStore } from '@/state/recordSheetStore';
import { endSession } from '@/state/sessionStore';
import { createFakeServices, mockError, renderHookWithProviders } from '@/testing';
import { createDeniedPush, mockPrefsApi, PREFS_PATH } from '@/testing/settingsFixtures';
import { getTimezoneOffset } from '@/utils/dates';

import { useDailyReminder } from './useDailyReminder';

async function renderReminder(push = createFakeServices().push) {
  const view = await renderHookWithProviders(useDailyReminder, { services: { push } });
  await waitFor(() => expect(push.setPrefs).toHaveBeenCalled());
  return { ...view, push };
}

beforeEach(() => {
  mockPrefsApi({ reminder: true, reminderTime: '08:30' });
});

test("signing in schedules the account's reminder", async () => {
  const { push } = await renderReminder();

  expect(jest.mocked(push.setPrefs).mock.calls).toEqual([[{ reminderTime: '08:30' }]]);
});

test('an account without a reminder is not asked for permission', async () => {
  mockPrefsApi({ reminder: false });

  const { push } = await renderReminder();

  expect(push.register).not.toHaveBeenCalled();
});

test('preferences that fail to load leave the scheduled reminder unchanged', async () => {
  mockError(PREFS_PATH, 500, 'server_error');

  const { services, queryClient } = await renderHookWithProviders(useDailyReminder);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(services.push.setPrefs).not.toHaveBeenCalled();
});

test('a permission granted in the system settings schedules the reminder', async () => {
  const { push } = await renderReminder(createDeniedPush());
  act(() => focusManager.setFocused(false));

  jest.mocked(push.hasPermission).mockResolvedValue(true);
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(push.setPrefs).toHaveBeenLastCalledWith({ reminderTime: '08:30' }));
});

test('the end of the session cancels the reminder', async () => {
  const { push } = await renderReminder();

  act(endSession);

  expect(push.setPrefs).toHaveBeenLastCalledWith({ reminderTime: null });
});

test('closing the app keeps the reminder', async () => {
  const { push, unmountAsync } = await renderReminder();

  await unmountAsync();

  expect(push.setPrefs).toHaveBeenLastCalledWith({ reminderTime: '08:30' });
});

test('a tap on the reminder opens the Record sheet', async () => {
  const { push } = await renderReminder();
  const [handleTap] = jest.mocked(push.onReceive).mock.lastCall!;

  handleTap();

  expect(useRecordSheetStore.getState().isOpen).toBe(true);
});

test('a changed time zone reaches the server', async () => {
  const serverPrefs = mockPrefsApi({ reminder: true, timezoneOffset: getTimezoneOffset() + 60 });

  await renderReminder();

  expect(serverPrefs.timezoneOffset).toBe(getTimezoneOffset());
});
