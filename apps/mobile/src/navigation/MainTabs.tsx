import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { LogScreen } from '@/screens/journal/LogScreen';

import { usePostLinkNavigation } from './postLinks';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  usePostLinkNavigation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Log" component={LogScreen} />
    </Tab.Navigator>
  );
}
