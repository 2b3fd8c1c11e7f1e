import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { setApiUrl } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { endSession } from '@/state/sessionStore';

export const API_URL = 'http://api.test';
export const TEST_TOKEN = 'test-token';

export function createTestQueryClient(): QueryClient {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false },
    // A finite gcTime leaves a timer that keeps Jest from exiting.
    mutations: { ...mutations, gcTime: Infinity },
  });
  return queryClient;
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

setApiUrl(API_URL);
// React Query notifies components from a timer, outside the test's own `act` scope.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  endSession();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
