import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CurrentUser } from '@/api/generated';
import type { TokenStorage } from '@/services';

import { getSession, type Session, startSession, useSessionStore } from './sessionStore';

const USER_KEY = 'session-user/v1';

async function readSession(tokenStorage: TokenStorage): Promise<Session | null> {
  try {
    const [token, userJson] = await Promise.all([
      tokenStorage.getToken(),
      AsyncStorage.getItem(USER_KEY),
    ]);
    // The iOS keychain survives an uninstall, so a token without a user is not a session.
    return token && userJson ? { token, user: JSON.parse(userJson) as CurrentUser } : null;
  } catch (error) {
    console.warn('Failed to read the stored session', error);
    return null;
  }
}

async function writeSession(tokenStorage: TokenStorage, session: Session | null): Promise<void> {
  // The user is written last and removed first, so that it never pairs with another's token.
  if (session) {
    await tokenStorage.setToken(session.token);
    await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
  } else {
    await AsyncStorage.removeItem(USER_KEY);
    await tokenStorage.deleteToken();
  }
}

/** Starts the stored session, if there is one, without a network request. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const session = await readSession(tokenStorage);
  // When Android recreates the activity, App remounts while the session is still in memory.
  if (session && !getSession()) {
    await startSession(session);
  }
}

/** Stores each change of the session, in order, until the returned function is called. */
export function persistSessionChanges(tokenStorage: TokenStorage): () => void {
  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(({ session }, previousState) => {
    if (session !== previousState.session) {
      lastWrite = lastWrite
        .then(() => writeSession(tokenStorage, session))
        .catch((error: unknown) => console.warn('Failed to store the session', error));
    }
  });
}
