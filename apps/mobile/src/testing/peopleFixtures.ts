import { http, HttpResponse } from 'msw';

import type { Notification, Profile } from '@/api/generated';

import { API_URL } from './environment';
import { mockServer } from './mockServer';

export function createTestProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'mina-id',
    handle: 'mina_cooks',
    displayName: 'Mina',
    avatarKey: null,
    isFollowing: false,
    isFollower: false,
    isHidden: false,
    postCount: 3,
    followerCount: 10,
    followingCount: 5,
    ...overrides,
  };
}

export function createTestNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-id',
    type: 'follow',
    refId: 'mina-id',
    read: true,
    actor: createTestProfile(),
    dishName: '',
    photoKey: null,
    commentBody: '',
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function mockJson(path: string, body: object): void {
  mockServer.use(http.get(API_URL + path, () => HttpResponse.json(body)));
}

export function mockList(path: string, results: object[]): void {
  mockJson(path, { results, nextCursor: null });
}

export function mockError(path: string, status: number, code: string): void {
  mockServer.use(
    http.all(API_URL + path, () => HttpResponse.json({ code, message: code }, { status })),
  );
}

export function mockPendingResponse(path: string): void {
  mockServer.use(http.all(API_URL + path, () => new Promise<never>(() => {})));
}

/** Answers every method with 204. The returned array collects the requests. */
export function mockNoContent(path: string): Request[] {
  const requests: Request[] = [];
  mockServer.use(
    http.all(API_URL + path, ({ request }) => {
      requests.push(request.clone());
      return new HttpResponse(null, { status: 204 });
    }),
  );
  return requests;
}
