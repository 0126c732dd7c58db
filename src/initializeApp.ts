import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getAccountOptions } from '@/api';
import { configureApiClient, type ApiConnection } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { provideServices, type PlatformServices } from '@/services';
import { endSession, subscribeToSessionEnd, useSessionStore } from '@/store/session';

/** Each entry point calls this once, before it renders `AppRoot`. */
export function initializeApp(services: PlatformServices, apiConnection: ApiConnection): void {
  provideServices(services);
  configureApiClient(apiConnection, {
    getToken: () => useSessionStore.getState().session?.token,
    onTokenRejected: () => void endSession(),
    onDeletionPending: () => void queryClient.invalidateQueries(getAccountOptions()),
  });
  subscribeToSessionEnd(services.deleteTemporaryImages);
  onlineManager.setEventListener(services.subscribeToConnectivity);
  focusManager.setEventListener((setIsFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
