import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useCommentsQuery } from '@/api/comments';
import { useUnreadCountQuery } from '@/api/notifications';
import { useFeedQuery } from '@/api/posts';
import { getSession } from '@/state/sessionStore';
import { mockJson, mockList, renderHookWithProviders, setOnline, TEST_TOKEN } from '@/testing';
import { FakeWebSocket } from '@/testing/FakeWebSocket';

import { useEventSocket } from './useEventSocket';
import { usePostEvents } from './usePostEvents';

function renderWithSocket<Result>(useResult: () => Result) {
  return renderHookWithProviders(() => {
    useEventSocket();
    return useResult();
  });
}

function getOpenSocketCount(): number {
  return FakeWebSocket.instances.filter(({ isClosed }) => !isClosed).length;
}

function setInForeground(isInForeground: boolean): void {
  act(() => focusManager.setFocused(isInForeground));
}

beforeEach(() => focusManager.setFocused(true));

test('sends the token in a message, not in the URL', async () => {
  await renderHookWithProviders(useEventSocket);

  FakeWebSocket.getLatest().emitReady();

  expect(FakeWebSocket.getLatest()).toMatchObject({
    url: 'ws://api.test/ws',
    sentMessages: [{ token: TEST_TOKEN }],
  });
});

describe.each([
  ['online', setOnline],
  ['in the foreground', setInForeground],
])('when the app is no longer %s', (_, setCondition) => {
  test('closes the socket', async () => {
    await renderHookWithProviders(useEventSocket);

    setCondition(false);

    expect(getOpenSocketCount()).toBe(0);
  });

  test('reconnects without delay on its return', async () => {
    await renderHookWithProviders(useEventSocket);
    setCondition(false);

    setCondition(true);

    expect(getOpenSocketCount()).toBe(1);
  });
});

test('signs out when the server ends the session', async () => {
  await renderHookWithProviders(useEventSocket);

  act(() => FakeWebSocket.getLatest().emitClose(4401));

  expect(getSession()).toBeNull();
});

test('subscribes to a post only while its screen has the focus', async () => {
  const { navigationRef } = await renderWithSocket(() => usePostEvents('post-id'));
  FakeWebSocket.getLatest().emitReady();

  await act(async () => navigationRef.navigate('Search'));

  expect(FakeWebSocket.getLatest().sentMessages.slice(1)).toEqual([
    { type: 'subscription.set', postId: 'post-id' },
    { type: 'subscription.set', postId: null },
  ]);
});

test.each([
  { type: 'notification.created', notificationType: 'follow', refId: 'mina-id' },
  { type: 'connection.ready' },
])('reloads the unread count on $type', async (event) => {
  mockJson('/notifications/unread-count', { unreadCount: 0 });
  const { result } = await renderWithSocket(() => useUnreadCountQuery().data);
  await waitFor(() => expect(result.current).toBeDefined());
  mockJson('/notifications/unread-count', { unreadCount: 1 });

  FakeWebSocket.getLatest().emitEvent(event);

  await waitFor(() => expect(result.current).toEqual({ unreadCount: 1 }));
});

test.each(['comment.created', 'subscription.ready'])('reloads the comments on %s', async (type) => {
  mockJson('/posts/post-id', { id: 'post-id' });
  mockList('/posts/post-id/comments', []);
  const { result } = await renderWithSocket(() => useCommentsQuery('post-id').data?.pages[0]);
  await waitFor(() => expect(result.current).toBeDefined());
  mockList('/posts/post-id/comments', [{ id: 'comment-id' }]);

  FakeWebSocket.getLatest().emitEvent({ type, postId: 'post-id' });

  await waitFor(() => expect(result.current?.results).toHaveLength(1));
});

test.each([
  { type: 'comment.created', postId: 'post-id' },
  { type: 'notification.created', notificationType: 'want', refId: 'post-id' },
])('updates the counts of a feed card on $type', async (event) => {
  const updatedPost = { id: 'post-id', counts: { comments: 1, saves: 0, wants: 1 } };
  mockList('/feed', [{ id: 'post-id', counts: { comments: 0, saves: 0, wants: 0 } }]);
  mockJson('/posts/post-id', updatedPost);
  const { result } = await renderWithSocket(() => useFeedQuery().data?.pages[0]);
  await waitFor(() => expect(result.current).toBeDefined());

  FakeWebSocket.getLatest().emitEvent(event);

  await waitFor(() => expect(result.current?.results).toEqual([updatedPost]));
});
