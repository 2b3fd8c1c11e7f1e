import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Makes React Query, `useIsOnline` and `useToday` follow connectivity and foregrounding. */
export function observeDeviceState(): void {
  // By default NetInfo polls a Google host. Only `isConnected` is read, which needs no request.
  configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState !== 'background');
      if (appState === 'active') {
        // iOS delivers no connectivity events to an app in the background.
        void refresh();
      }
    });
    return () => subscription.remove();
  });
}
