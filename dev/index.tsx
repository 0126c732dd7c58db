import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { initializeApp } from '@/initializeApp';
import { getDevApiUrl } from './apiUrl';
import { createFakeApi, FAKE_API_URL } from './fakeApi';
import { FakeApiPanel } from './FakeApiPanel';
import { loadPlatformServices } from './platformServices';

const services = loadPlatformServices();

if (process.env.EXPO_PUBLIC_FAKE_API === 'true') {
  const fakeApi = createFakeApi({
    onCodeSent: (email, code) => console.log(`Code for ${email}: ${code}`),
  });
  initializeApp(
    { ...services, subscribeToConnectivity: fakeApi.subscribeToConnectivity },
    { baseUrl: FAKE_API_URL, adapter: fakeApi.adapter },
  );
  registerRootComponent(() => (
    <FakeApiPanel fakeApi={fakeApi}>
      <AppRoot />
    </FakeApiPanel>
  ));
} else {
  initializeApp(services, { baseUrl: getDevApiUrl() });
  registerRootComponent(AppRoot);
}
