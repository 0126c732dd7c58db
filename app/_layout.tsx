import { usePrefetchQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { listPoliciesOptions } from '@/api';
import { AppProviders } from '@/components/AppProviders';
import { StartupGate } from '@/components/StartupGate';
import { useSessionStore } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

/** The policies are in neither group, so they open signed in and signed out. */
function RootStack() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  // Cached from the first launch on, so that they also open offline.
  usePrefetchQuery(listPoliciesOptions());
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <AppProviders>
      <StartupGate>
        <RootStack />
      </StartupGate>
    </AppProviders>
  );
}
