import AsyncStorage from '@react-native-async-storage/async-storage';

function getKeyPrefix(userId: string): string {
  return `accounts/${userId}/`;
}

/** Returns the part of AsyncStorage that belongs to `userId`. */
export function createAccountStorage(userId: string) {
  const keyPrefix = getKeyPrefix(userId);
  return {
    getItem: (name: string) => AsyncStorage.getItem(keyPrefix + name),
    setItem: (name: string, value: string) => AsyncStorage.setItem(keyPrefix + name, value),
    removeItem: (name: string) => AsyncStorage.removeItem(keyPrefix + name),
  };
}

export async function clearAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
