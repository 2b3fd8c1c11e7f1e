import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { observeDeviceState } from './deviceState';

beforeEach(observeDeviceState);

test('NetInfo makes no reachability requests', () => {
  const [configuration] = jest.mocked(configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  { isConnected: false, expected: false },
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
])('isConnected $isConnected gives online $expected', ({ isConnected, expected }) => {
  const [emitNetInfoState] = jest.mocked(addEventListener).mock.lastCall!;

  emitNetInfoState({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(onlineManager.isOnline()).toBe(expected);
});

test.each([
  { appState: 'background', expected: false },
  { appState: 'active', expected: true },
] as const)('app state $appState gives focus $expected', ({ appState, expected }) => {
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitAppState(appState);

  expect(focusManager.isFocused()).toBe(expected);
});
