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
  return process.env.EXPO_PUBLIC_API_URL || `http://${getMetroHostname()}:${API_PORT}`;
}
