import type { Comment, Post, UserSummary } from '@/api/generated';

import { catalogHandlers } from './catalogFixtures';
import { createTestUsage } from './factories';
import { mockJson, mockList, mockPendingResponse } from './mockResponses';
import { mockServer } from './mockServer';
import { createTestProfile } from './peopleFixtures';

const TEST_AUTHOR: UserSummary = {
  id: 'mina-id',
  handle: 'mina_cooks',
  displayName: 'Mina',
  avatarKey: null,
};

export function createTestPost({ author = TEST_AUTHOR, ...overrides }: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    userId: author.id,
    author,
    photoKey: null,
    dishName: 'Chickpea curry',
    ingredients: [
      { name: 'Chickpeas', amount: 150, unit: 'g', ingredientKey: 'chickpeas', icon: 'beans' },
    ],
    caption: '',
    visibility: 'public',
    aiAssisted: false,
    status: 'visible',
    counts: { comments: 0, saves: 0, wants: 0 },
    isSaved: false,
    isWanted: false,
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function createTestComment({
  author = TEST_AUTHOR,
  ...overrides
}: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    postId: 'post-1',
    userId: author.id,
    author,
    body: 'Making this tonight!',
    status: 'visible',
    createdAt: '2026-01-05T10:00:00Z',
    ...overrides,
  };
}

/** Serves every request of the Feed screen, for a user who follows somebody. */
export function mockFeed(posts: Post[]): void {
  mockList('/feed', posts);
  mockPendingResponse('/meals');
  mockJson('/notifications/unread-count', { unreadCount: 0 });
  mockJson('/users/:userId', createTestProfile());
}

/** Serves every request of the Post detail screen. `comments` are newest first. */
export function mockPostDetail(post: Post, comments: Comment[] = []): void {
  mockServer.use(...catalogHandlers);
  mockJson('/me/usage', createTestUsage());
  mockJson(`/posts/${post.id}`, post);
  mockList(`/posts/${post.id}/comments`, comments);
}
