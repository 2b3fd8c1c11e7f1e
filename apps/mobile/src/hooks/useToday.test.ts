import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('the date changes at midnight', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-10');
});

test('the date is current after a return from the background', () => {
  const { result } = renderHook(useToday);
  jest.setSystemTime(new Date(2027, 0, 12, 8, 0));

  act(() => focusManager.setFocused(true));

  expect(result.current).toBe('2027-01-12');
});
