import { useNavigation, usePreventRemoveContext, useRoute } from '@react-navigation/native';

/** Returns a function that closes the form of a saved entry and opens the Log on `date`. */
export function useReturnToLog(): (date: string) => void {
  const navigation = useNavigation();
  const ownRouteKey = useRoute().key;
  const { preventedRoutes } = usePreventRemoveContext();

  return (date) => {
    // A lower screen with unsaved changes would block the pop, and leave this form open.
    if (Object.keys(preventedRoutes).some((routeKey) => routeKey !== ownRouteKey)) {
      navigation.goBack();
    } else {
      navigation.navigate('Tabs', { screen: 'Log', params: { date } }, { pop: true });
    }
  };
}
