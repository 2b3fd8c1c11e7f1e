import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 8000;

function getMetroHostname(): string {
  if (Platform.OS === 'web') {
    return window.location.hostname;
  }
  return Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
}

/** `npm run dev` runs the API on the same machine as Metro, which the phone already reaches. */
export function getDevApiUrl(): string {
  // Playwright stores the URL of its own server, so that one web build serves every test run.
  const storedUrl = Platform.OS === 'web' && localStorage.getItem('dev-api-url');
  return storedUrl || process.env.EXPO_PUBLIC_API_URL || `http://${getMetroHostname()}:${API_PORT}`;
}
