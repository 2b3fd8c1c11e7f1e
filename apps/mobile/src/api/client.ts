import { type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { expireSession, getSession, isSignedInAs } from '@/state/sessionStore';
import { getTimezoneOffset } from '@/utils/dates';

import { ApiError, toApiError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;
// Exceeds the server's 20 s wait for the database lock. A PUT that timed out earlier could still be
// committed after the next edit of its resource, and overwrite it.
const PUT_TIMEOUT_MS = 30_000;
// Exceeds the server's 30 s model deadline, so that the server's own error arrives first.
const LONG_TIMEOUT_MS = 60_000;
const LONG_REQUEST_PATH = /^\/(media|explanations|me\/export|meals\/(analyze|.+\/reanalyze))$/;

export interface RequestOptions {
  signal?: AbortSignal;
  /** The account that the request is for. Required of work that can outlive a session. */
  userId?: string;
}

const httpClient = create();

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl.replace(/\/$/, '');
}

export function getApiUrl(): string {
  return httpClient.getUri();
}

export function createAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function getTimeoutMs({ url = '', method }: AxiosRequestConfig): number {
  if (LONG_REQUEST_PATH.test(url)) {
    return LONG_TIMEOUT_MS;
  }
  return method === 'PUT' ? PUT_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
}

function assertSignedInAs(userId: string): void {
  if (!isSignedInAs(userId)) {
    throw new ApiError({ code: 'account_changed', message: `User ${userId} is not signed in` });
  }
}

/** Sends the request of a generated API function. Rejects with an `ApiError`. */
export async function sendRequest<ResponseBody>(
  config: AxiosRequestConfig,
  { signal, userId }: RequestOptions = {},
): Promise<ResponseBody> {
  if (userId) {
    assertSignedInAs(userId);
  }
  // Read here, not in an interceptor: interceptors run later, possibly in another session.
  const session = getSession();

  try {
    const response = await httpClient.request<ResponseBody>({
      signal,
      timeout: getTimeoutMs(config),
      ...config,
      headers: {
        ...config.headers,
        ...(session && createAuthorizationHeader(session.token)),
        'X-Timezone-Offset': getTimezoneOffset(),
      },
    });
    // The caller must not store this response, or send a follow-up request, as the next account.
    if (session && getSession()) {
      assertSignedInAs(session.user.id);
    }
    // A captive portal or a maintenance page can return 200, which must not count as a saved entry.
    if (String(response.headers['content-type']).startsWith('text/html') && response.data) {
      throw new ApiError({ code: 'unexpected_response', message: `${config.url} returned HTML` });
    }
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    if (session && error.response?.status === 401) {
      expireSession(session.token);
    }
    throw toApiError(error);
  }
}
