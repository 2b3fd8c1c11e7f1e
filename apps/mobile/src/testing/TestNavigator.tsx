import {
  createNavigatorFactory,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode, RefObject } from 'react';

import type { RootStackParamList, TabParamList } from '@/navigation/types';

export type RouteName = keyof RootStackParamList | keyof TabParamList | 'Test';

const TAB_NAMES: RouteName[] = ['Feed', 'Log', 'Reports', 'Profile'];
const STACK_ROUTE_NAMES: RouteName[] = [
  'Test',
  'Welcome',
  'CodeEntry',
  'ProfileSetup',
  'Analyzing',
  'ReviewMeal',
  'MealDetail',
  'GutRecord',
  'ComposePost',
  'PostDetail',
  'UserProfile',
  'FollowList',
  'EditProfile',
  'Search',
  'Notifications',
  'Paywall',
  'Settings',
  'BlockedUsers',
  'DeleteAccount',
  'LegalDocument',
  'Sources',
  'ModerationQueue',
];

/** Replaces the bottom tab view, which sets state from a timer that a test cannot await. */
function FocusedTabNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, { children });
  const focusedRoute = state.routes[state.index]!;
  return <NavigationContent>{descriptors[focusedRoute.key]?.render()}</NavigationContent>;
}

const Stack = createNativeStackNavigator();
const Tab = createNavigatorFactory(FocusedTabNavigator)();

interface TestNavigatorProps {
  ref: RefObject<NavigationContainerRef<ParamListBase> | null>;
  route: { name: RouteName; params?: object };
  renderRoute: (screenProps: object) => ReactNode;
}

/** Has the app's routes and opens `route`. Every other screen is empty. */
export function TestNavigator({ ref, route, renderRoute }: TestNavigatorProps) {
  const routes = TAB_NAMES.includes(route.name)
    ? [{ name: 'Tabs', state: { routes: [route] } }]
    : [{ name: 'Tabs' }, route];
  const getRenderer = (name: RouteName) => (name === route.name ? renderRoute : () => null);

  return (
    <NavigationContainer ref={ref} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">
          {() => (
            <Tab.Navigator>
              {TAB_NAMES.map((name) => (
                <Tab.Screen key={name} name={name}>
                  {getRenderer(name)}
                </Tab.Screen>
              ))}
            </Tab.Navigator>
          )}
        </Stack.Screen>
        {STACK_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name}>
            {getRenderer(name)}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
