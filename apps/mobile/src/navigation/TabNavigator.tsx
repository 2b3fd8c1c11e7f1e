import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FeedScreen } from '@/screens/feed/FeedScreen';
import { LogScreen } from '@/screens/journal/LogScreen';
import { ProfileScreen } from '@/screens/people/ProfileScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { openRecordSheet } from '@/state/recordSheetStore';

import { usePostLinkNavigation } from './postLinks';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** Returns the day that the Log shows, while the Log is the focused tab. */
function getSelectedDate({ routes, index }: BottomTabBarProps['state']): string | undefined {
  const route = routes[index];
  const params: TabParamList['Log'] = route?.name === 'Log' ? route.params : undefined;
  return params?.date;
}

export function TabNavigator() {
  usePostLinkNavigation();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props} onRecordPress={() => openRecordSheet(getSelectedDate(props.state))} />
      )}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
