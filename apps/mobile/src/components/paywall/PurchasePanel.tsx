import { StyleSheet, View } from 'react-native';

import { type useBillingMutation, useStorePlanQuery } from '@/api/billing';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { triggerHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

import { BillingNotice } from './BillingNotice';
import { PriceTerms } from './PriceTerms';

const MUTATION_CALLBACKS = { onError: () => triggerHaptic('error') };

interface PurchasePanelProps {
  billingMutation: ReturnType<typeof useBillingMutation>;
}

export function PurchasePanel({ billingMutation }: PurchasePanelProps) {
  const isOnline = useIsOnline();
  const storePlanQuery = useStorePlanQuery();
  const { mutate, isPending, variables: action, data: result, error } = billingMutation;
  const isPurchasing = isPending && action === 'purchase';
  const isRestoring = isPending && action === 'restore';
  const isStoreReady = isOnline && Boolean(storePlanQuery.data);

  if (storePlanQuery.data === null || storePlanQuery.isLoadingError) {
    return (
      <View>
        <View style={styles.offer}>
          <Notice message="The store is unavailable right now. Everything in Free still works." />
          <Button
            label="Try again"
            variant="secondary"
            pending={storePlanQuery.isFetching}
            onPress={storePlanQuery.refetch}
          />
        </View>
        <LegalLinks />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.offer}>
        {action && <BillingNotice action={action} result={result} error={error} />}
        {(isOnline || storePlanQuery.data) && <PriceTerms price={storePlanQuery.data?.price} />}
        <Button
          label="Subscribe monthly"
          pending={isPurchasing}
          disabled={!isStoreReady || isRestoring}
          onPress={() => mutate('purchase', MUTATION_CALLBACKS)}
        />
      </View>
      <Button
        label="Restore purchases"
        variant="text"
        pending={isRestoring}
        disabled={!isStoreReady || isPurchasing}
        onPress={() => mutate('restore', MUTATION_CALLBACKS)}
      />
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md, paddingBottom: spacing.xs },
});
