import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from './account';

interface Toggle {
  /** Identifies the server-side flag, such as `save:<postId>`. */
  key: string;
  /** The value that the user selected. */
  value: boolean;
  /** Writes `value` to every cached copy. Must be idempotent. */
  applyValue: (value: boolean) => void;
  sendValue: (value: boolean, requestOptions: { userId: string }) => Promise<unknown>;
  /** Called after the rollback. */
  onError: (error: unknown) => void;
  /** Called once after a series of taps, when no request for `key` remains. */
  onSettled?: () => void;
}

interface ToggleState {
  confirmedValue: boolean;
  selectedValue: boolean;
  lastTask: Promise<void>;
}

const toggleStates = new Map<string, ToggleState>();

async function sendSelectedValue(toggle: Toggle, state: ToggleState, userId: string) {
  const value = state.selectedValue;
  if (value === state.confirmedValue) return;

  try {
    await toggle.sendValue(value, { userId });
    state.confirmedValue = value;
  } catch (error) {
    state.selectedValue = state.confirmedValue;
    toggle.applyValue(state.confirmedValue);
    toggle.onError(error);
  }
}

function subscribeToResponses(queryClient: QueryClient, listener: () => void) {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual) {
      listener();
    }
  });
}

function waitForRunningQueries(queryClient: QueryClient) {
  const queries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  return Promise.allSettled(queries.flatMap((query) => query.promise ?? []));
}

/**
 * Returns a function that sets a server-side flag optimistically. Requests for one `key` are sent
 * one at a time, taps during a request are coalesced, and a failure restores the confirmed value.
 */
export function useSerialToggle() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  return async function setToggle(toggle: Toggle): Promise<void> {
    const stateKey = `${userId}:${toggle.key}`;
    const state = toggleStates.get(stateKey) ?? {
      confirmedValue: !toggle.value,
      selectedValue: toggle.value,
      lastTask: Promise.resolve(),
    };
    toggleStates.set(stateKey, state);
    state.selectedValue = toggle.value;
    toggle.applyValue(toggle.value);

    // A query that starts before the server has the new value overwrites the optimistic one.
    const unsubscribe = subscribeToResponses(queryClient, () =>
      toggle.applyValue(state.selectedValue),
    );
    const task = state.lastTask.then(() => sendSelectedValue(toggle, state, userId));
    state.lastTask = task;
    await task;
    await waitForRunningQueries(queryClient);

    unsubscribe();
    if (state.lastTask === task) {
      toggleStates.delete(stateKey);
      toggle.onSettled?.();
    }
  };
}
