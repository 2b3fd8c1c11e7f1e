import { act, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/state/sessionStore';
import { enqueueOperation } from '@/state/sync-queue/syncQueueStore';
import {
  createTestUsage,
  createTestUser,
  mockJson,
  mockNoContent,
  pressControl,
  renderScreen,
} from '@/testing';
import { mockPrefsApi } from '@/testing/settingsFixtures';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings(user = createTestUser()) {
  mockPrefsApi();
  mockJson('/me/usage', createTestUsage({ analyses: { usedCount: 2, dailyLimit: 5 } }));
  const view = await renderScreen('Settings', SettingsScreen, { user });
  await screen.findByText('Photo analyses');
  await screen.findByRole('switch', { name: 'Comments' });
  return view;
}

test("shows what is left of today's quota", async () => {
  await renderSettings();

  expect(screen.getByLabelText('Photo analyses: 3 of 5 left today')).toBeOnTheScreen();
});

test('shows when Premium ends', async () => {
  const premiumUntil = new Date(2099, 1, 9, 12).toISOString();

  await renderSettings(createTestUser({ plan: 'premium', premiumUntil }));

  expect(screen.getByText('Active until Feb 9, 2099')).toBeOnTheScreen();
});

test.each([
  ['Free plan', { name: 'Paywall' }],
  ['Blocked users', { name: 'BlockedUsers' }],
  ['Sources and method', { name: 'Sources' }],
  ['Medical disclaimer', { name: 'LegalDocument', params: { document: 'disclaimer' } }],
  ['Delete account', { name: 'DeleteAccount' }],
])('the row "%s" opens its screen', async (title, expectedRoute) => {
  const { getCurrentRoute } = await renderSettings();

  await pressControl('button', title);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('a confirmed sign-out ends the session', async () => {
  const requests = mockNoContent('/auth/sign-out');
  await renderSettings();

  await pressControl('button', 'Sign out');
  await pressControl('button', 'Yes, sign out');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(getSession()).toBeNull();
});

test('sign-out warns about unsynced entries', async () => {
  await renderSettings();
  await act(() => enqueueOperation({ type: 'deleteMeal', entryId: 'meal' }));

  await pressControl('button', 'Sign out');

  expect(await screen.findByText("1 entry isn't synced")).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});
