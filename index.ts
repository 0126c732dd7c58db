import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { parseEnvironment } from '@/config/env';
import { initializeApp } from '@/initializeApp';
import { nativeServices } from '@/services/native';
import { initializeCrashReports } from '@/services/native/crashReports';

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
const environment = parseEnvironment({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

initializeCrashReports(environment.sentryDsn);
initializeApp(nativeServices, { baseUrl: environment.apiUrl });
registerRootComponent(AppRoot);
