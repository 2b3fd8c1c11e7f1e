import { useQueryClient } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';

import { startSession } from '@/state/sessionStore';
import { createTestUser, TEST_TOKEN } from '@/testing';

import { QueryProvider } from './QueryProvider';

// The persister throttles its writes with a timer.
jest.useFakeTimers();

test("the next account does not see the previous account's queries", async () => {
  await startSession({ token: TEST_TOKEN, user: createTestUser({ id: 'first-user' }) });
  const { result } = await renderHookAsync(() => useQueryClient(), { wrapper: QueryProvider });
  result.current.setQueryData(['meals'], ['Oats']);

  await act(() => startSession({ token: TEST_TOKEN, user: createTestUser({ id: 'second-user' }) }));

  expect(result.current.getQueryData(['meals'])).toBeUndefined();
});
