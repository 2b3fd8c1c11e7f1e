import { FakeWebSocket } from '@/testing/FakeWebSocket';

import { EventSocket } from './EventSocket';

function openSocket() {
  const callbacks = { onEvent: jest.fn(), onUnauthenticated: jest.fn() };
  const socket = new EventSocket({ url: 'ws://api.test/ws', token: 'token', ...callbacks });
  socket.open();
  return { socket, ...callbacks };
}

/** Drops the connection and returns the time until the next attempt. */
function measureRetryDelayMs(): number {
  const startTime = jest.now();
  FakeWebSocket.getLatest().emitClose();
  jest.advanceTimersToNextTimer();
  return jest.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

test('doubles the retry delay up to 30 seconds', () => {
  openSocket();

  const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('shortens the retry delay by at most half at random', () => {
  jest.mocked(Math.random).mockReturnValue(0);
  openSocket();

  expect(measureRetryDelayMs()).toBe(500);
});

test('resets the retry delay after a successful connection', () => {
  openSocket();
  measureRetryDelayMs();

  FakeWebSocket.getLatest().emitReady();

  expect(measureRetryDelayMs()).toBe(1_000);
});

test('replaces a connection that is not ready within 10 seconds', () => {
  openSocket();

  jest.advanceTimersByTime(11_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('keeps a ready connection open', () => {
  openSocket();
  FakeWebSocket.getLatest().emitReady();

  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([false]);
});

test('sends the token and then the subscription after reconnecting', () => {
  const { socket } = openSocket();
  socket.setSubscribedPost('post-id');
  measureRetryDelayMs();

  FakeWebSocket.getLatest().emitReady();

  expect(FakeWebSocket.getLatest().sentMessages).toEqual([
    { token: 'token' },
    { type: 'subscription.set', postId: 'post-id' },
  ]);
});

test('does not retry with a rejected token', () => {
  openSocket();

  FakeWebSocket.getLatest().emitClose(4401);
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('cancels a scheduled retry on close', () => {
  const { socket } = openSocket();
  FakeWebSocket.getLatest().emitClose();

  socket.close();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test.each(['not json', '{"type":"poll.created"}', '{"type":"comment.created"}'])(
  'ignores the message %s',
  (data) => {
    const { onEvent } = openSocket();

    FakeWebSocket.getLatest().onmessage?.({ data });

    expect(onEvent).not.toHaveBeenCalled();
  },
);
