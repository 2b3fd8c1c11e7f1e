jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
  // The shipped mock's shared values lack `removeListener`, which react-native-actions-sheet calls.
  useSharedValue: (initialValue: unknown) =>
    Object.create(jest.requireActual('react-native-reanimated/mock').useSharedValue(initialValue), {
      removeListener: { value: () => {} },
    }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// The mock that expo-crypto ships returns the same value from every call.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

// A request that a test leaves pending would time out, and show its error, during a later test.
jest.mock('axios', () => {
  const axios = jest.requireActual<typeof import('axios')>('axios');
  function createClient() {
    const client = axios.create();
    client.interceptors.request.use((config) => ({ ...config, timeout: 0 }));
    return client;
  }
  return { ...axios, create: createClient };
});
