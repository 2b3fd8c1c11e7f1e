import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/api/generated';
import { useRecordSheetStore } from '@/state/recordSheetStore';
import { mockList, mockNoContent, pressButton, renderScreen } from '@/testing';
import { createTestNotification } from '@/testing/peopleFixtures';

import { NotificationsScreen } from './NotificationsScreen';

function renderInbox(...notifications: Partial<Notification>[]) {
  mockList('/notifications', notifications.map(createTestNotification));
  return renderScreen('Notifications', NotificationsScreen);
}

test.each([
  ['comment', /Mina commented on your Shakshouka/],
  ['save', /Mina saved your Shakshouka/],
  ['want', /Mina wants to eat your Shakshouka/],
] as const)('a %s notification opens its post', async (type, name) => {
  const { getCurrentRoute } = await renderInbox({ type, refId: 'post-id', dishName: 'Shakshouka' });

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: 'post-id' } });
});

test("a follow notification opens the follower's profile", async () => {
  const { getCurrentRoute } = await renderInbox({ type: 'follow', refId: 'mina-id' });

  await pressButton(/started following you/);

  expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: 'mina-id' } });
});

test('a reminder opens the Record sheet for its date', async () => {
  await renderInbox({ type: 'reminder', actor: null, refId: '2026-01-05' });

  await pressButton(/Time to record a meal/);

  expect(useRecordSheetStore.getState()).toMatchObject({ isOpen: true, date: '2026-01-05' });
});

test('marks notifications as read up to the newest one shown', async () => {
  const requests = mockNoContent('/notifications/read');
  const newestTime = '2026-01-06T09:00:00.123456Z';

  await renderInbox({ id: 'newest', read: false, createdAt: newestTime }, { read: false });

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(await requests[0]?.json()).toEqual({ createdUntil: newestTime });
});

test('keeps a notification highlighted after the server reports it as read', async () => {
  mockNoContent('/notifications/read');
  const { queryClient } = await renderInbox({ id: 'first', read: false }, { id: 'old' });
  await screen.findByText('1 new');
  const reloadedInbox = [{ id: 'second', read: false }, { id: 'first' }, { id: 'old' }];
  mockList('/notifications', reloadedInbox.map(createTestNotification));

  void queryClient.refetchQueries();

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^New, / })).toHaveLength(2);
});

test('offers Search when the inbox is empty', async () => {
  const { getCurrentRoute } = await renderInbox();

  await pressButton('Find people');

  expect(getCurrentRoute()?.name).toBe('Search');
});
