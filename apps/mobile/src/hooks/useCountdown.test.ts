import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the countdown stops at zero', () => {
  const { result } = renderHook(() => useCountdown(30));

  act(() => jest.advanceTimersByTime(45_000));

  expect(result.current.remainingSeconds).toBe(0);
});

test('time during which timers were suspended is counted', () => {
  const { result } = renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 19_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(10);
});

test('a finished countdown can be restarted', () => {
  const { result } = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(30_000));

  act(() => result.current.restartCountdown());
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(29);
});
