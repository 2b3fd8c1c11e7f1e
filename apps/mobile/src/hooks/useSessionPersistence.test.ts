import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHookAsync } from '@testing-library/react-native';

import type { TokenStorage } from '@/services';
import { endSession, getSession, startSession, updateSession } from '@/state/sessionStore';
import { createFakeServices, createTestUser, TEST_TOKEN } from '@/testing';

import { useSessionPersistence } from './useSessionPersistence';

const session = { token: TEST_TOKEN, user: createTestUser() };

let tokenStorage: TokenStorage;
let stopApp: () => Promise<void>;

async function startApp(): Promise<void> {
  const { unmountAsync } = await renderHookAsync(() => useSessionPersistence(tokenStorage));
  stopApp = unmountAsync;
}

async function restartApp(): Promise<void> {
  await stopApp();
  endSession();
  await startApp();
}

beforeEach(async () => {
  tokenStorage = createFakeServices().tokenStorage;
  await startApp();
  await act(() => startSession(session));
});

test('a restart restores the session without a request', async () => {
  await restartApp();

  expect(getSession()).toEqual(session);
});

test('a remount in the same process does not delete the stored token', async () => {
  const deleteToken = jest.spyOn(tokenStorage, 'deleteToken');

  await stopApp();
  await startApp();

  expect(deleteToken).not.toHaveBeenCalled();
});

test('the token is kept out of AsyncStorage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(TEST_TOKEN);
});

test('a renewed token replaces the stored one', async () => {
  await act(async () => updateSession(session.user.id, { token: 'renewed-token' }));

  expect(await tokenStorage.getToken()).toBe('renewed-token');
});

test('ending the session deletes the token', async () => {
  await act(async () => endSession());

  expect(await tokenStorage.getToken()).toBeNull();
});

test('a token left in the keychain by an uninstall does not sign in', async () => {
  await AsyncStorage.clear();

  await restartApp();

  expect(getSession()).toBeNull();
});
