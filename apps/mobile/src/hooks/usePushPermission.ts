import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/services';

export const pushPermissionQueryKey = ['pushPermission'];

/** `isGranted` is undefined at first, and is read again on each return to the foreground. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: isGranted } = useQuery({
    queryKey: pushPermissionQueryKey,
    queryFn: () => push.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persistence: 'never' },
  });

  const requestPermission = useCallback(async () => {
    const isNowGranted = await push.register();
    await queryClient.cancelQueries({ queryKey: pushPermissionQueryKey });
    queryClient.setQueryData(pushPermissionQueryKey, isNowGranted);
    return isNowGranted;
  }, [push, queryClient]);

  return { isGranted, requestPermission };
}
