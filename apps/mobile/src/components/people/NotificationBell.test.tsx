import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing';
import { mockJson } from '@/testing/peopleFixtures';

import { NotificationBell } from './NotificationBell';

test('opens the inbox from a button that states the unread count', async () => {
  mockJson('/notifications/unread-count', { unreadCount: 3 });
  const { getCurrentRoute } = await renderWithProviders(<NotificationBell />);

  await userEvent.press(await screen.findByRole('button', { name: 'Notifications, 3 unread' }));

  expect(getCurrentRoute()?.name).toBe('Notifications');
});
