import { useNavigation, usePreventRemoveContext, useRoute } from '@react-navigation/native';

import { showSuccessToast } from '@/components/ui/toasts';

/** Returns a function that closes the form of a saved entry and opens the Log on `date`. */
export function useReturnToLog(): (date: string) => void {
  const navigation = useNavigation();
  const ownRouteKey = useRoute().key;
  const { preventedRoutes } = usePreventRemoveContext();

  return (date) => {
    // A lower screen with unsaved changes would block the pop, and leave this form open.
    if (Object.keys(preventedRoutes).some((routeKey) => routeKey !== ownRouteKey)) {
      navigation.goBack();
      showSuccessToast('Saved to your Log');
    } else {
      navigation.navigate('Tabs', { screen: 'Log', params: { date } }, { pop: true });
    }
  };
}
