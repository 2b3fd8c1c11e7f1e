import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { ElementType, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { CurrentUser } from '@/api/generated';
import { ToastHost } from '@/components/ui/ToastHost';
import { type AppServices, ServicesContext } from '@/services';
import { startSession, useSessionStore } from '@/state/sessionStore';

import { createTestQueryClient, TEST_TOKEN } from './environment';
import { createTestUser } from './factories';
import { createFakeServices } from './fakeServices';
import { type RouteName, TestNavigator } from './TestNavigator';

interface RenderOptions {
  /** The signed-in user, or null to render signed out. */
  user?: CurrentUser | null;
  services?: Partial<AppServices>;
  params?: object;
}

async function createProviders(
  { user = createTestUser(), services: serviceOverrides, params }: RenderOptions,
  routeName: RouteName = 'Test',
  renderRoute?: (screenProps: object) => ReactNode,
) {
  const services = createFakeServices(serviceOverrides);
  const queryClient = createTestQueryClient();
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  if (user) {
    await act(() => startSession({ token: TEST_TOKEN, user }));
  }

  function Providers({ children }: PropsWithChildren) {
    // As in the app, an account's screens unmount when its session ends.
    const hasSessionEnded = useSessionStore((state) => user !== null && state.session === null);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              {!hasSessionEnded && (
                <TestNavigator
                  ref={navigationRef}
                  route={{ name: routeName, params }}
                  renderRoute={renderRoute ?? (() => children)}
                />
              )}
            </QueryClientProvider>
          </ServicesContext>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  const getCurrentRoute = () => navigationRef.getCurrentRoute();
  return { wrapper: Providers, services, queryClient, navigationRef, getCurrentRoute };
}

/** Renders `element` in a real navigator, signed in, with fake services. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { wrapper, ...context } = await createProviders(options);
  return { ...(await renderAsync(element, { wrapper })), ...context };
}

/** Renders `Screen` as the route `routeName`, with its `route` and `navigation` props. */
export async function renderScreen(
  routeName: RouteName,
  Screen: ElementType,
  options: RenderOptions = {},
) {
  const { wrapper: Providers, ...context } = await createProviders(options, routeName, (props) => (
    <Screen {...props} />
  ));
  return { ...(await renderAsync(<Providers />)), ...context };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  const { wrapper, ...context } = await createProviders(options);
  return { ...(await renderHookAsync(useHook, { wrapper })), ...context };
}
