import { act, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { startSession } from '@/state/sessionStore';
import {
  createFakeServices,
  createTestUser,
  mockPendingResponse,
  pressButton,
  TEST_TOKEN,
} from '@/testing';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tapped reminder opens the Record sheet above a screen that covers the tabs', async () => {
  mockPendingResponse('/*');
  const services = createFakeServices();
  await startSession({ token: TEST_TOKEN, user: createTestUser() });
  await renderAsync(<App services={services} />);
  await pressButton('Notifications');
  const [handleReminder] = jest.mocked(services.push.onReceive).mock.lastCall!;

  await act(async () => handleReminder());

  expect(await screen.findByRole('button', { name: 'Manual entry' })).toBeOnTheScreen();
});
