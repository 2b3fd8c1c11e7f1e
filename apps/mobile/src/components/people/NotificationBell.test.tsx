import { mockJson, pressButton, renderWithProviders } from '@/testing';

import { NotificationBell } from './NotificationBell';

test('opens the inbox from a button that states the unread count', async () => {
  mockJson('/notifications/unread-count', { unreadCount: 3 });
  const { getCurrentRoute } = await renderWithProviders(<NotificationBell />);

  await pressButton('Notifications, 3 unread');

  expect(getCurrentRoute()?.name).toBe('Notifications');
});
