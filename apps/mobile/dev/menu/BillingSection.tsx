import { useMutation, useQuery } from '@tanstack/react-query';

import { useSessionStore } from '@/state/sessionStore';

import { emitSubscriptionChange, getBillingMode, setBillingMode } from '../fakeBilling';
import { OptionSection } from './OptionSection';

const BILLING_MODES = [
  { value: 'success', label: 'Success' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'failure', label: 'Failure' },
  { value: 'pending', label: 'Pending' },
  { value: 'unavailable', label: 'Unavailable' },
] as const;

const STORE_EVENTS = [
  { value: true, label: 'Approve purchase' },
  { value: false, label: 'Expire subscription' },
];

export function BillingSection() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const modeQuery = useQuery({
    queryKey: ['devBillingMode'],
    queryFn: getBillingMode,
    networkMode: 'always',
    meta: { persistence: 'never' },
  });
  const modeMutation = useMutation({
    mutationFn: setBillingMode,
    onSettled: () => modeQuery.refetch(),
  });
  const eventMutation = useMutation({ mutationFn: emitSubscriptionChange });

  return (
    <>
      <OptionSection
        title="Fake store"
        options={BILLING_MODES}
        selectedValue={modeQuery.data}
        onSelect={modeMutation.mutate}
      />
      {isSignedIn && (
        <OptionSection
          title={eventMutation.isError ? 'Store events (request failed)' : 'Store events'}
          options={STORE_EVENTS}
          selectedValue={eventMutation.variables}
          onSelect={eventMutation.mutate}
        />
      )}
    </>
  );
}
