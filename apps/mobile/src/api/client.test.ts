import { http, HttpResponse, type HttpResponseResolver } from 'msw';

import { getSession, startSession, updateSession } from '@/state/sessionStore';
import { API_URL, createTestUser, mockServer } from '@/testing';
import { getTimezoneOffset } from '@/utils/dates';

import { type RequestOptions, sendRequest } from './client';

const session = { token: 'first-token', user: createTestUser({ id: 'first-user' }) };
const otherSession = { token: 'second-token', user: createTestUser({ id: 'second-user' }) };

function sendTestRequest(resolver: HttpResponseResolver, options?: RequestOptions) {
  mockServer.use(http.get(`${API_URL}/resource`, resolver));
  return sendRequest({ url: '/resource' }, options);
}

const echoHeaders: HttpResponseResolver = ({ request }) =>
  HttpResponse.json(Object.fromEntries(request.headers));

const rejectToken: HttpResponseResolver = () =>
  HttpResponse.json({ code: 'unauthenticated', message: 'Invalid token' }, { status: 401 });

beforeEach(() => startSession(session));

describe('headers', () => {
  test('a request carries the session token', async () => {
    const headers = await sendTestRequest(echoHeaders);

    expect(headers).toMatchObject({ authorization: 'Bearer first-token' });
  });

  test("a request carries the phone's time zone offset", async () => {
    const headers = await sendTestRequest(echoHeaders);

    expect(headers).toMatchObject({ 'x-timezone-offset': String(getTimezoneOffset()) });
  });
});

describe('errors', () => {
  test('an error body becomes a typed error', async () => {
    const body = { code: 'quota_exceeded', message: 'Limit reached', limitType: 'analyses' };

    const request = sendTestRequest(() => HttpResponse.json(body, { status: 429 }));

    await expect(request).rejects.toMatchObject({ ...body, status: 429, isTransient: false });
  });

  test("a proxy's error page is a transient error", async () => {
    const request = sendTestRequest(() => HttpResponse.html('Bad Gateway', { status: 502 }));

    await expect(request).rejects.toMatchObject({ code: 'unexpected_response', isTransient: true });
  });

  test("a captive portal's page with status 200 is an error", async () => {
    const request = sendTestRequest(() => HttpResponse.html('Sign in to the hotel network'));

    await expect(request).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  test('a network failure is a transient error', async () => {
    const request = sendTestRequest(() => HttpResponse.error());

    await expect(request).rejects.toMatchObject({ code: 'network_error', isTransient: true });
  });

  test('an aborted request is not reported as a network failure', async () => {
    const controller = new AbortController();
    controller.abort();

    const request = sendTestRequest(echoHeaders, { signal: controller.signal });

    await expect(request).rejects.toMatchObject({ code: 'request_canceled' });
  });
});

describe('session', () => {
  test('a 401 signs out', async () => {
    await Promise.allSettled([sendTestRequest(rejectToken)]);

    expect(getSession()).toBeNull();
  });

  test('a network failure does not sign out', async () => {
    await Promise.allSettled([sendTestRequest(() => HttpResponse.error())]);

    expect(getSession()).toEqual(session);
  });

  test('a late 401 does not sign out the next session', async () => {
    await Promise.allSettled([sendTestRequest(rejectToken), startSession(otherSession)]);

    expect(getSession()).toEqual(otherSession);
  });

  test('a 401 for a token that has been renewed does not sign out', async () => {
    const request = sendTestRequest(rejectToken);

    updateSession(session.user.id, { token: 'renewed-token' });
    await Promise.allSettled([request]);

    expect(getSession()?.token).toBe('renewed-token');
  });

  test('a request for another account is not sent', async () => {
    const resolver = jest.fn(echoHeaders);

    const request = sendTestRequest(resolver, { userId: otherSession.user.id });

    await expect(request).rejects.toMatchObject({ code: 'account_changed' });
    expect(resolver).not.toHaveBeenCalled();
  });

  test("a late response does not reach the next account's caller", async () => {
    const request = sendTestRequest(echoHeaders);

    await startSession(otherSession);

    await expect(request).rejects.toMatchObject({ code: 'account_changed' });
  });
});
