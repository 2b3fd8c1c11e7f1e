import { act } from '@testing-library/react-native';

import { updateSession } from '@/state/sessionStore';
import { createTestUser, renderHookWithProviders } from '@/testing';

import { useOpenPaywall } from './useOpenPaywall';

test.each([
  { plan: 'premium', expectedCount: 1 },
  { plan: 'free', expectedCount: 0 },
] as const)(
  'returning with the $plan plan calls onUpgraded $expectedCount times',
  async ({ plan, expectedCount }) => {
    const { result, navigationRef } = await renderHookWithProviders(useOpenPaywall);
    const user = createTestUser({ plan });
    const onUpgraded = jest.fn();
    act(() => result.current(onUpgraded));
    act(() => updateSession(user.id, { user }));

    act(() => navigationRef.goBack());

    expect(onUpgraded).toHaveBeenCalledTimes(expectedCount);
  },
);
