import { useMutation } from '@tanstack/react-query';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  describeError,
  ignoreNotFound,
  listSessionsOptions,
  revokeSession,
  type Session,
} from '@/api';
import { updateCachedQuery } from '@/api/queryClient';
import { APP_ID } from '@/config/appId';
import { i18n } from '@/i18n';
import { formatDateTime, formatTime, isToday } from '@/lib/dates';
import { useIsOnline } from '@/lib/useIsOnline';
import { sizes } from '@/theme';
import { ListRow, requestConfirmation, showToast, Text, Touchable } from '@/ui';
import { confirmLosingBioDrafts, logOutOfThisApp } from '../api/logOut';

function describeActivity({ current, lastActiveAt }: Session): string {
  if (current) return i18n.t('account.devices.activeNow');
  if (!isToday(lastActiveAt)) return formatDateTime(lastActiveAt);
  return i18n.t('account.devices.activeToday', { time: formatTime(lastActiveAt) });
}

/** The API identifies the platform's other apps only by a lowercase `appId`. */
function formatAppName(appId: string): string {
  if (appId === APP_ID) return i18n.t('account.devices.appName');
  return appId.charAt(0).toUpperCase() + appId.slice(1);
}

async function revokeOtherSession(sessionId: string): Promise<void> {
  await revokeSession({ path: { id: sessionId } }).catch(ignoreNotFound);
  await updateCachedQuery(listSessionsOptions().queryKey, (sessions) =>
    sessions.filter(({ id }) => id !== sessionId),
  );
}

export function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { deviceName, appId, current: isCurrent } = session;
  const appName = formatAppName(appId);
  const revocation = useMutation({ mutationFn: () => revokeOtherSession(session.id) });
  const isDisabled = revocation.isPending || (!isOnline && !isCurrent);

  async function confirmAndLogOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.devices.confirmCurrentTitle'),
      message: t('account.devices.confirmCurrentMessage'),
      confirmLabel: t('account.logOut'),
    });
    if (isConfirmed && (await confirmLosingBioDrafts())) logOutOfThisApp();
  }

  async function confirmAndRevoke() {
    const isConfirmed = await requestConfirmation({
      title: t('account.devices.confirmTitle', { deviceName }),
      message: t('account.devices.confirmMessage', { appName }),
      confirmLabel: t('account.logOut'),
    });
    if (!isConfirmed) return;
    try {
      await revocation.mutateAsync();
      showToast(t('account.devices.loggedOut', { deviceName }));
    } catch (error) {
      showToast(describeError(error), 'error');
    }
  }

  return (
    <ListRow
      icon={DevicesIcon}
      title={deviceName}
      subtitle={`${appName} · ${describeActivity(session)}`}
      subtitleLineCount={3}
      isDisabled={revocation.isPending}
      trailing={
        <Touchable
          aria-label={t('account.devices.logOutLabel', { appName, deviceName })}
          aria-busy={revocation.isPending}
          disabled={isDisabled}
          onPress={isCurrent ? confirmAndLogOut : confirmAndRevoke}
          style={styles.action}
        >
          <Text
            variant="label"
            color={isDisabled ? 'placeholder' : 'primaryText'}
            maxFontSizeMultiplier={1.4}
          >
            {t('account.logOut')}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
