import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { getSession } from '@/state/sessionStore';

/** Returns a function that opens the Paywall. `onUpgraded` runs if the user returns with Premium. */
export function useOpenPaywall(): (onUpgraded: () => void) => void {
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const { deferAction, runDeferredAction } = useDeferredAction();

  // The Record sheet belongs to no screen, so it receives no focus event.
  useEffect(
    () =>
      container?.addListener('state', ({ data }) => {
        const isPaywallOpen = data.state?.routes.some((route) => route.name === 'Paywall');
        if (!isPaywallOpen) runDeferredAction();
      }),
    [container, runDeferredAction],
  );

  return (onUpgraded) => {
    deferAction(() => {
      if (getSession()?.user.plan === 'premium') onUpgraded();
    });
    navigation.navigate('Paywall');
  };
}
