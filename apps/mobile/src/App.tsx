import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { observeDeviceState } from '@/api/deviceState';
import { QueryProvider } from '@/api/QueryProvider';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSessionPersistence } from '@/hooks/useSessionPersistence';
import { subscribeToPostLinks } from '@/navigation/postLinks';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type AppServices, ServicesContext } from '@/services';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** Mounts once the fonts, the session and the account's cache are loaded. */
function AppContent() {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}

/** `children` are drawn above every screen. */
export function App({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionPersistence(services.tokenStorage);
  useEffect(() => observeDeviceState(), []);
  useEffect(() => subscribeToPostLinks(), []);
  // An export remains when the app is killed while the share sheet is open.
  useEffect(() => void services.sharing.deleteSharedFiles(), [services.sharing]);

  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryProvider>
              <AppContent />
              {children}
            </QueryProvider>
          </ServicesContext>
          <StatusBar />
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
