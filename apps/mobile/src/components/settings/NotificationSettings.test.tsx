import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import type { DateTimePickerProps } from '@/services';
import {
  mockError,
  mockPendingResponse,
  pressControl,
  renderWithProviders,
  setOnline,
} from '@/testing';
import { createDeniedPush, mockPrefsApi, PREFS_PATH } from '@/testing/settingsFixtures';

import { NotificationSettings } from './NotificationSettings';

function FakeTimePicker({ onClose }: DateTimePickerProps) {
  return <Button label="Pick 8:05" onPress={() => onClose(new Date(2027, 0, 9, 8, 5))} />;
}

function findSwitch(name: string) {
  return screen.findByRole('switch', { name });
}

test('consecutive changes are all saved', async () => {
  const serverPrefs = mockPrefsApi();
  await renderWithProviders(<NotificationSettings />);

  await pressControl('switch', 'Comments');
  await pressControl('switch', 'Saves');

  await waitFor(() =>
    expect(serverPrefs).toMatchObject({ comment: false, follow: true, save: false }),
  );
});

test('a switch changes before the server responds', async () => {
  mockPrefsApi();
  await renderWithProviders(<NotificationSettings />);
  await findSwitch('Comments');
  mockPendingResponse(PREFS_PATH);

  await pressControl('switch', 'Comments');

  expect(await screen.findByRole('switch', { name: 'Comments', checked: false })).toBeOnTheScreen();
});

test('a failed change is reported and reverted', async () => {
  mockPrefsApi();
  await renderWithProviders(<NotificationSettings />);
  await findSwitch('Comments');
  mockError(PREFS_PATH, 500, 'server_error');

  await pressControl('switch', 'Comments');

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Comments', checked: true })).toBeOnTheScreen();
});

test('switches are disabled offline', async () => {
  mockPrefsApi();
  await renderWithProviders(<NotificationSettings />);
  await findSwitch('Comments');

  setOnline(false);

  expect(await findSwitch('Comments')).toBeDisabled();
});

test('a failed load can be retried', async () => {
  mockError(PREFS_PATH, 500, 'server_error');
  await renderWithProviders(<NotificationSettings />);
  await screen.findByText(/couldn't load/);
  mockPrefsApi();

  await pressControl('button', 'Try again to load your notification settings');

  expect(await findSwitch('Comments')).toBeChecked();
});

test('turning the reminder on asks for permission', async () => {
  const serverPrefs = mockPrefsApi();
  const { services } = await renderWithProviders(<NotificationSettings />);

  await pressControl('switch', 'Daily reminder');

  await waitFor(() => expect(serverPrefs.reminder).toBe(true));
  expect(services.push.register).toHaveBeenCalledTimes(1);
});

test('a denied permission is explained and leaves the reminder off', async () => {
  const serverPrefs = mockPrefsApi();
  await renderWithProviders(<NotificationSettings />, { services: { push: createDeniedPush() } });

  await pressControl('switch', 'Daily reminder');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(serverPrefs.reminder).toBe(false);
});

test('a reminder that the phone blocks leads to the system settings', async () => {
  mockPrefsApi({ reminder: true });
  const { services } = await renderWithProviders(<NotificationSettings />, {
    services: { push: createDeniedPush() },
  });

  await pressControl('button', 'Allow notifications');
  await pressControl('button', 'Open Settings');

  await waitFor(() => expect(services.systemSettings.openSettings).toHaveBeenCalled());
});

test('the picked reminder time is saved', async () => {
  const serverPrefs = mockPrefsApi({ reminder: true });
  await renderWithProviders(<NotificationSettings />, {
    services: { DateTimePicker: FakeTimePicker },
  });

  await pressControl('button', 'Reminder time');
  await pressControl('button', 'Pick 8:05');

  await waitFor(() => expect(serverPrefs.reminderTime).toBe('08:05'));
});
