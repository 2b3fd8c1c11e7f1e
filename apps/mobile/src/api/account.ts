import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useServices } from '@/services';
import { clearAccountStorage } from '@/state/accountStorage';
import { endSession, startSession, updateSession, useSessionStore } from '@/state/sessionStore';

import {
  type CurrentUser,
  getCurrentUser,
  refreshSession,
  requestEmailCode,
  signOut,
  updateProfile,
  verifyEmailCode,
} from './generated';

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Invalidate this key to reload the user that `useCurrentUser` returns. */
export const currentUserQueryKey = ['currentUser'];

export function useCurrentUser(): CurrentUser {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) {
    throw new Error('useCurrentUser requires a session');
  }
  return user;
}

/** Keeps the session's user current, and renews its token on each day that the app is in use. */
export function useSessionRefresh(): void {
  const userId = useCurrentUser().id;

  useQuery({
    queryKey: [...currentUserQueryKey, userId],
    queryFn: async ({ signal }) => {
      const user = await getCurrentUser({ signal, userId });
      updateSession(userId, { user });
      return user;
    },
    meta: { persistence: 'never' },
  });

  // This query only schedules the renewal. Its data is null to keep the token out of the cache.
  useQuery({
    queryKey: ['tokenRenewal', userId],
    queryFn: async () => {
      const { token } = await refreshSession({ userId });
      updateSession(userId, { token });
      return null;
    },
    initialData: null,
    staleTime: TOKEN_RENEWAL_INTERVAL_MS,
    meta: { persistence: 'priority' },
  });
}

export function useRequestEmailCode() {
  return useMutation({
    mutationFn: (request: Parameters<typeof requestEmailCode>[0]) => requestEmailCode(request),
  });
}

export function useVerifyEmailCode() {
  return useMutation({
    mutationFn: (request: Parameters<typeof verifyEmailCode>[0]) => verifyEmailCode(request),
    onSuccess: startSession,
  });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profile: Parameters<typeof updateProfile>[0]) => updateProfile(profile),
    onSuccess: async (user) => {
      // A response that is in flight would restore the previous profile.
      await queryClient.cancelQueries({ queryKey: currentUserQueryKey });
      updateSession(user.id, { user });
    },
  });
}

/** Returns a function that ends the session and erases the account's data from the phone. */
export function useEraseLocalAccount(): () => Promise<void> {
  const { photoFiles, sharing } = useServices();
  const userId = useCurrentUser().id;

  return async () => {
    endSession();
    await Promise.allSettled([
      clearAccountStorage(userId),
      photoFiles.deleteAccountPhotos(userId),
      sharing.deleteSharedFiles(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  };
}

/** Returns a function that signs out at once, also offline, and asks the server to revoke the token. */
export function useSignOut(): () => Promise<void> {
  const eraseLocalAccount = useEraseLocalAccount();

  return async () => {
    // signOut comes first because it reads the token that eraseLocalAccount discards.
    await Promise.allSettled([signOut(), eraseLocalAccount()]);
  };
}
