import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { http, HttpResponse } from 'msw';

import { createAccountStorage } from '@/state/accountStorage';
import { getSession } from '@/state/sessionStore';
import {
  API_URL,
  createTestUser,
  mockServer,
  renderHookWithProviders,
  TEST_TOKEN,
} from '@/testing';

import { useSessionRefresh, useSignOut } from './account';

const user = createTestUser();

describe('sign-out', () => {
  beforeEach(() => {
    mockServer.use(http.post(`${API_URL}/auth/sign-out`, () => HttpResponse.error()));
  });

  test('asks the server to revoke the token', async () => {
    let authorization: string | null = null;
    mockServer.use(
      http.post(`${API_URL}/auth/sign-out`, ({ request }) => {
        authorization = request.headers.get('Authorization');
        return new HttpResponse(null, { status: 204 });
      }),
    );
    const { result } = await renderHookWithProviders(useSignOut);

    await act(result.current);

    expect(authorization).toBe(`Bearer ${TEST_TOKEN}`);
  });

  test('ends the session when the server is unreachable', async () => {
    const { result } = await renderHookWithProviders(useSignOut);

    await act(result.current);

    expect(getSession()).toBeNull();
  });

  test("erases this account's stored data and keeps another's", async () => {
    const { result } = await renderHookWithProviders(useSignOut);
    await createAccountStorage(user.id).setItem('draft', '{}');
    await createAccountStorage('other-user').setItem('draft', '{}');

    await act(result.current);

    expect(await AsyncStorage.getAllKeys()).toEqual(['accounts/other-user/draft']);
  });

  test("deletes the account's photos and exported files", async () => {
    const { result, services } = await renderHookWithProviders(useSignOut);

    await act(result.current);

    expect(services.photoFiles.deleteAccountPhotos).toHaveBeenCalledWith(user.id);
    expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
  });
});

describe('session refresh', () => {
  beforeEach(() => {
    mockServer.use(
      http.get(`${API_URL}/me`, () => HttpResponse.json({ ...user, plan: 'premium' })),
      http.post(`${API_URL}/auth/refresh`, () => HttpResponse.json({ token: 'renewed-token' })),
    );
  });

  async function returnToAppAfter(hourCount: number) {
    const { queryClient } = await renderHookWithProviders(useSessionRefresh);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(dayjs().add(hourCount, 'hour').valueOf());
    await act(async () => focusManager.onFocus());
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    clock.mockRestore();
  }

  test("replaces the cached user with the server's", async () => {
    await renderHookWithProviders(useSessionRefresh);

    await waitFor(() => expect(getSession()?.user.plan).toBe('premium'));
  });

  test('keeps a token that is less than a day old', async () => {
    await returnToAppAfter(23);

    expect(getSession()?.token).toBe(TEST_TOKEN);
  });

  test('renews a token that is more than a day old', async () => {
    await returnToAppAfter(25);

    expect(getSession()?.token).toBe('renewed-token');
  });
});
