import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { Animated } from 'react-native';

import { FakeWebSocket } from '@/testing/FakeWebSocket';
import { mockServer } from '@/testing/mockServer';

// Virtualized lists update in animation frames and timers, for which a test cannot wait.
const LIST_ACT_WARNING =
  /An update to \S*(FlashList|RecyclerView|ViewHolder|VirtualizedList)\S* inside a test/;

configure({ asyncUtilTimeout: 10_000 });
failOnConsole({ silenceMessage: (message) => LIST_ACT_WARNING.test(message) });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => {
  FakeWebSocket.instances = [];
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeWebSocket, configurable: true });
});
afterEach(() => mockServer.resetHandlers());
afterAll(() => mockServer.close());

// On Android a toast's spring runs in JavaScript animation frames, which continue after a test ends.
beforeEach(() => {
  jest
    .spyOn(Animated, 'spring')
    .mockReturnValue({ start: jest.fn(), stop: jest.fn(), reset: jest.fn() });
});
