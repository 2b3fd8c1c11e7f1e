import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// In a browser, Skia must be loaded before any module that imports it is evaluated.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') {
    const { prepareBrowser } = await import('./browser/prepareBrowser');
    await prepareBrowser();
  }
  return import('./DevApp');
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
