import { useMutation } from '@tanstack/react-query';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useTranslation } from 'react-i18next';
import { cancelAccountDeletion, describeError, getAccountOptions } from '@/api';
import { updateCachedQuery } from '@/api/queryClient';
import { OfflineBanner } from '@/components/OfflineBanner';
import { formatLongDate } from '@/lib/dates';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, Notice, Screen, showToast, StateView } from '@/ui';
import { logOutOfThisApp } from '../api/logOut';

async function keepAccount(): Promise<void> {
  await cancelAccountDeletion();
  await updateCachedQuery(getAccountOptions().queryKey, (account) => ({
    ...account,
    deletionRequestedAt: null,
    purgeAt: null,
  }));
}

export function DeletionPendingScreen({ email, purgeAt }: { email: string; purgeAt: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useMutation({
    mutationFn: keepAccount,
    onSuccess: () => showToast(t('account.deletion.kept')),
  });
  return (
    <Screen
      isTab
      banner={<OfflineBanner />}
      footer={
        <>
          {cancellation.error && (
            <Notice tone="error" message={describeError(cancellation.error)} />
          )}
          <Button
            label={t('account.deletion.keep')}
            // The promise blocks a second tap; a failure is shown from `cancellation.error`.
            onPress={() => cancellation.mutateAsync().catch(() => {})}
            isBusy={cancellation.isPending}
            isDisabled={!isOnline}
          />
          <Button variant="tonal" label={t('account.logOut')} onPress={logOutOfThisApp} />
        </>
      }
    >
      <StateView
        icon={HourglassIcon}
        title={t('account.deletion.scheduled', { date: formatLongDate(purgeAt) })}
        message={t('account.deletion.pendingMessage', { email })}
      />
    </Screen>
  );
}
