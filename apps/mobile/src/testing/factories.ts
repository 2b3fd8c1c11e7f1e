import type { CurrentUser, Usage } from '@/api/generated';

export function createTestUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'sam@example.com',
    handle: 'sam',
    displayName: 'Sam Rivera',
    avatarKey: null,
    role: 'member',
    plan: 'free',
    premiumUntil: null,
    disclaimerAcceptedAt: '2026-01-05T09:00:00Z',
    isSetupComplete: true,
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function createTestUsage(overrides: Partial<Usage> = {}): Usage {
  return {
    analyses: { usedCount: 0, dailyLimit: 5 },
    explanations: { usedCount: 0, dailyLimit: 3 },
    aiPosts: { usedCount: 0, dailyLimit: 5 },
    ...overrides,
  };
}
