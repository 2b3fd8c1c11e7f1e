import { useIsOnline } from '@/hooks/useIsOnline';

import { StateView } from './StateView';

/** The state of a query that has no data because it failed or the device is offline. */
export function LoadErrorView({ onRetry }: { onRetry: () => unknown }) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <StateView mascot="error" title="No connection" message="This loads once you're online." />
    );
  }

  return (
    <StateView
      mascot="error"
      title="That didn't load"
      message="Check your connection, or give it a moment and try again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
