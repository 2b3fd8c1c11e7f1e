import { act, renderHook } from '@testing-library/react-native';

import { useElapsedTime } from './useElapsedTime';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('the age advances without a render of the parent', () => {
  const { result } = renderHook(() => useElapsedTime('2027-01-09T11:55:00Z'));

  act(() => jest.advanceTimersByTime(2 * 60_000));

  expect(result.current).toBe('7m');
});
