import {
  queryOptions,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getTimezoneOffset } from '@/utils/dates';

import { useCurrentUser } from './account';
import { getNotificationPrefs, type NotificationPrefs, updateNotificationPrefs } from './generated';

export type PrefsChanges = Partial<Omit<NotificationPrefs, 'timezoneOffset'>>;

const mutationKey = ['updateNotificationPrefs'];

const prefsQueryOptions = queryOptions({
  queryKey: ['notificationPrefs'],
  queryFn: async ({ signal }) => {
    const prefs = await getNotificationPrefs({ signal });
    const timezoneOffset = getTimezoneOffset();
    // The server times the inbox reminder by this offset, which travel and clock changes outdate.
    return prefs.reminder && prefs.timezoneOffset !== timezoneOffset
      ? updateNotificationPrefs({ ...prefs, timezoneOffset }, { signal })
      : prefs;
  },
  meta: { persistence: 'priority' },
});

/** The preferences that the server has confirmed. */
export function useNotificationPrefsQuery() {
  return useQuery(prefsQueryOptions);
}

export function useUpdateNotificationPrefs() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  return useMutation({
    mutationKey,
    // Each request replaces every preference, so it must start from the previous response.
    scope: { id: 'notificationPrefs' },
    mutationFn: async (changes: PrefsChanges) => {
      const prefs = await queryClient.ensureQueryData(prefsQueryOptions);
      const timezoneOffset = getTimezoneOffset();
      return updateNotificationPrefs({ ...prefs, ...changes, timezoneOffset }, { userId });
    },
    onSuccess: async (prefs) => {
      await queryClient.cancelQueries({ queryKey: prefsQueryOptions.queryKey });
      queryClient.setQueryData(prefsQueryOptions.queryKey, prefs);
    },
  });
}

/** Returns the changes that the server has not confirmed yet, for an optimistic display. */
export function usePendingPrefsChanges(): PrefsChanges {
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return Object.assign({}, ...pendingChanges);
}
