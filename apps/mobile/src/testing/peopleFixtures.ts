import type { Notification, Profile } from '@/api/generated';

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
