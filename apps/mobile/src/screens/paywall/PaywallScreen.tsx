import { useState } from 'react';

import { useBillingMutation } from '@/api/billing';
import { PaywallLayout } from '@/components/paywall/PaywallLayout';
import { PurchasePanel } from '@/components/paywall/PurchasePanel';
import { SubscriptionPanel } from '@/components/paywall/SubscriptionPanel';
import { SuccessPanel } from '@/components/paywall/SuccessPanel';
import { useIsPremium } from '@/hooks/useIsPremium';

export function PaywallScreen() {
  const isPremium = useIsPremium();
  const [wasPremium] = useState(isPremium);
  const billingMutation = useBillingMutation();

  // The plan also changes without the mutation, when the store approves a pending purchase.
  if (billingMutation.data === 'success' || (isPremium && !wasPremium)) {
    return (
      <PaywallLayout title="Welcome to Premium" mascot="success">
        <SuccessPanel />
      </PaywallLayout>
    );
  }
  if (isPremium) {
    return (
      <PaywallLayout title="You have Premium" mascot="success">
        <SubscriptionPanel />
      </PaywallLayout>
    );
  }
  return (
    <PaywallLayout title="See the whole picture" mascot="default">
      <PurchasePanel billingMutation={billingMutation} />
    </PaywallLayout>
  );
}
