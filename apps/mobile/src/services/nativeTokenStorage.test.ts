import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a stored token is read from the secure store', async () => {
  await nativeTokenStorage.setToken('token');

  expect(await nativeTokenStorage.getToken()).toBe('token');
});

test('a deleted token reads as null', async () => {
  await nativeTokenStorage.setToken('token');

  await nativeTokenStorage.deleteToken();

  expect(await nativeTokenStorage.getToken()).toBeNull();
});
