import { act, renderAsync, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import type { AppServices } from '@/services';
import { expireSession, startSession } from '@/state/sessionStore';
import { createFakeServices, createTestUser, TEST_TOKEN } from '@/testing';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const newSession = { token: TEST_TOKEN, user: createTestUser({ isSetupComplete: false }) };
let services: AppServices;

beforeEach(async () => {
  services = createFakeServices();
  await renderAsync(<App services={services} />);
});

test('a first launch replaces the splash screen with Welcome', async () => {
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('an account without a profile is shown Profile setup', async () => {
  await act(() => startSession(newSession));

  expect(await screen.findByLabelText('Handle')).toBeOnTheScreen();
});

test('an expired session returns to Welcome', async () => {
  await act(() => startSession(newSession));

  await act(async () => expireSession(TEST_TOKEN));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('a launch deletes the export file of a previous run', () => {
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});
