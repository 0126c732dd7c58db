import { Stack } from 'expo-router';
import { AppProviders } from '@/components/AppProviders';
import { StartupGate } from '@/components/StartupGate';
import { useSessionStore } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <AppProviders>
      <StartupGate>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
          </Stack.Protected>
        </Stack>
      </StartupGate>
    </AppProviders>
  );
}
