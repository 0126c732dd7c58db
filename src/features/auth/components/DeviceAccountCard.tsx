import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError, getErrorCode } from '@/api';
import { queryClient } from '@/api/queryClient';
import { EmailText } from '@/components/EmailText';
import { useIsOnline } from '@/lib/useIsOnline';
import { removeRegistration, type DeviceAccount } from '@/store/deviceAccount';
import { Button, Card, showToast, Text } from '@/ui';
import { signInWithDeviceToken } from '../api/signIn';
import { deviceAccountOptions } from '../hooks/useDeviceAccount';

export function DeviceAccountCard({ deviceToken, email }: DeviceAccount) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signIn = useMutation({ mutationFn: () => signInWithDeviceToken(deviceToken) });

  async function handleSignInError(error: unknown) {
    if (getErrorCode(error) !== 'unauthenticated') return showToast(describeError(error), 'error');
    await removeRegistration(deviceToken);
    queryClient.setQueryData(deviceAccountOptions.queryKey, null);
    showToast(t('auth.deviceAccountRevoked'), 'error');
  }

  return (
    <Card>
      <View accessible style={styles.account}>
        <Text variant="secondary" color="textMuted" align="center">
          {t('auth.continueAs')}
        </Text>
        <EmailText email={email} align="center" />
      </View>
      <Button
        label={t('auth.signIn')}
        onPress={() => signIn.mutateAsync().catch(handleSignInError)}
        isBusy={signIn.isPending}
        isDisabled={!isOnline}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.deviceAccountHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ account: { gap: 2 } });
