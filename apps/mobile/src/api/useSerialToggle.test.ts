import { waitFor } from '@testing-library/react-native';

import { renderHookWithProviders } from '@/testing';

import { useSerialToggle } from './useSerialToggle';

const QUERY_KEY = ['flag'];

function createDeferred<Value = void>() {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

async function renderToggle() {
  const { result, queryClient } = await renderHookWithProviders(useSerialToggle);
  const sendValue = jest.fn<Promise<void>, [boolean]>().mockResolvedValue();
  const onError = jest.fn();
  const onSettled = jest.fn();
  const applyValue = (value: boolean) => queryClient.setQueryData(QUERY_KEY, value);

  return {
    queryClient,
    sendValue,
    onError,
    onSettled,
    selectValue: (value: boolean) =>
      result.current({ key: 'flag', value, applyValue, sendValue, onError, onSettled }),
    getCachedValue: () => queryClient.getQueryData(QUERY_KEY),
    getSentValues: () => sendValue.mock.calls.map(([value]) => value),
  };
}

test('applies the value before the request completes', async () => {
  const toggle = await renderToggle();

  const completion = toggle.selectValue(true);

  expect(toggle.getCachedValue()).toBe(true);
  await completion;
});

test.each([
  { laterValues: [false, true], expectedSentValues: [true] },
  { laterValues: [false, true, false], expectedSentValues: [true, false] },
])(
  'coalesces $laterValues selected during a request',
  async ({ laterValues, expectedSentValues }) => {
    const toggle = await renderToggle();
    const firstResponse = createDeferred();
    toggle.sendValue.mockReturnValueOnce(firstResponse.promise);
    void toggle.selectValue(true);
    await waitFor(() => expect(toggle.sendValue).toHaveBeenCalled());

    const completions = laterValues.map(toggle.selectValue);
    firstResponse.resolve();
    await Promise.all(completions);

    expect(toggle.getSentValues()).toEqual(expectedSentValues);
    expect(toggle.getCachedValue()).toBe(laterValues.at(-1));
  },
);

test('restores the confirmed value and reports a failure', async () => {
  const toggle = await renderToggle();
  const error = new Error('Request failed');
  toggle.sendValue.mockRejectedValueOnce(error);

  await toggle.selectValue(true);

  expect(toggle.getCachedValue()).toBe(false);
  expect(toggle.onError).toHaveBeenCalledWith(error);
});

test('keeps the value when an earlier query responds after the request', async () => {
  const toggle = await renderToggle();
  const staleResponse = createDeferred<boolean>();
  void toggle.queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => staleResponse.promise,
  });

  const completion = toggle.selectValue(true);
  await waitFor(() => expect(toggle.sendValue).toHaveBeenCalled());
  staleResponse.resolve(false);
  await completion;

  expect(toggle.getCachedValue()).toBe(true);
});

test('calls onSettled once after rapid taps', async () => {
  const toggle = await renderToggle();

  await Promise.all([true, false, true].map(toggle.selectValue));

  expect(toggle.onSettled).toHaveBeenCalledTimes(1);
});
