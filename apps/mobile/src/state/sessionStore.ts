import { create } from 'zustand';

import type { CurrentUser } from '@/api/generated';

import { loadAccountStores, unloadAccountStores } from './accountStore';

export interface Session {
  token: string;
  user: CurrentUser;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function isSignedInAs(userId: string): boolean {
  return getSession()?.user.id === userId;
}

export async function startSession({ token, user }: Session): Promise<void> {
  endSession();
  await loadAccountStores(user.id);
  useSessionStore.setState({ session: { token, user } });
}

/** Signs out on the phone only. The account's persisted data stays for its next sign-in. */
export function endSession(): void {
  useSessionStore.setState({ session: null });
  unloadAccountStores();
}

/** Ends the session unless it has replaced `rejectedToken` in the meantime. */
export function expireSession(rejectedToken: string): void {
  if (getSession()?.token === rejectedToken) {
    endSession();
  }
}

/** Ignores the changes unless `userId` is still signed in. */
export function updateSession(userId: string, changes: Partial<Session>): void {
  const session = getSession();
  if (session?.user.id === userId) {
    useSessionStore.setState({ session: { ...session, ...changes } });
  }
}
