import type { CurrentUser } from '@/api/generated';

import type { ApiClient } from './apiClient';

interface Session {
  token: string;
  user: CurrentUser;
}

export interface Account extends Session {
  api: ApiClient;
}

export type AccountOptions = Partial<Pick<CurrentUser, 'plan' | 'role' | 'handle' | 'displayName'>>;
export type TestLogin = 'new' | 'free' | 'premium' | 'moderator';

export async function createAccount(api: ApiClient, options?: AccountOptions): Promise<Account> {
  const session = await api.post<Session>('/dev/users', options);
  return { ...session, api: api.withToken(session.token) };
}

export async function getSeedAccount(api: ApiClient, login: TestLogin): Promise<Account> {
  const session = await api.post<Session>('/dev/sign-in', { login });
  return { ...session, api: api.withToken(session.token) };
}
