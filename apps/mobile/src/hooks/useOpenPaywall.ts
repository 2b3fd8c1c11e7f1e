import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { getSession } from '@/state/sessionStore';

/** Returns a function that opens the Paywall. `onUpgraded` runs if the user returns with Premium. */
export function useOpenPaywall(): (onUpgraded: () => void) => void {
  const navigation = useNavigation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  useFocusEffect(runDeferredAction);

  return (onUpgraded) => {
    deferAction(() => {
      if (getSession()?.user.plan === 'premium') onUpgraded();
    });
    navigation.navigate('Paywall');
  };
}
