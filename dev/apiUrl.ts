import Constants from 'expo-constants';
import { buildApiUrl } from '@/config/env';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that serves the bundle, unless dev/.env names another. */
export function getDevApiUrl(): string {
  // Expo Go sets `hostUri`. In a debug build, @expo/metro-runtime points `location` at Metro.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  return buildApiUrl(process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`);
}
