import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

/** In a browser each flag is a localStorage key, which Playwright sets to "true". */
type DevFlag =
  'dev-menu-hidden' | 'dev-permission-denied' | 'dev-notifications-denied' | 'dev-store-subscribed';

export async function getDevFlag(flag: DevFlag): Promise<boolean> {
  return (await AsyncStorage.getItem(flag)) === 'true';
}

export function setDevFlag(flag: DevFlag, isEnabled: boolean): Promise<void> {
  return AsyncStorage.setItem(flag, String(isEnabled));
}

/** Returns the flag, which is undefined until it has been read, and its setter. */
export function useDevFlag(flag: DevFlag) {
  const { data: isEnabled, refetch } = useQuery({
    queryKey: ['devFlag', flag],
    queryFn: () => getDevFlag(flag),
    networkMode: 'always',
    staleTime: 0,
    meta: { persistence: 'never' },
  });

  async function setIsEnabled(value: boolean): Promise<void> {
    await setDevFlag(flag, value);
    await refetch();
  }

  return [isEnabled, setIsEnabled] as const;
}
