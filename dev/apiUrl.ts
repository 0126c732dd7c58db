import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { buildApiUrl } from '@/config/env';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that serves the bundle, unless dev/.env names another. */
export function getDevApiUrl(): string {
  const hostname =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return buildApiUrl(process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`);
}
