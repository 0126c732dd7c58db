import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { persistOptions, queryClient } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { UiProvider } from '@/ui';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <UiProvider>
          <ActionSheetProvider>
            <>{children}</>
          </ActionSheetProvider>
        </UiProvider>
      </PersistQueryClientProvider>
    </I18nextProvider>
  );
}
