import { useMutation } from '@tanstack/react-query';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError, getErrorCode } from '@/api';
import { queryClient } from '@/api/queryClient';
import { useIsOnline } from '@/lib/useIsOnline';
import { removeRegistration, type DeviceAccount } from '@/store/deviceAccount';
import { spacing } from '@/theme';
import { Button, Card, IconCircle, showToast, Text } from '@/ui';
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
      <View style={styles.hint}>
        <IconCircle icon={UserCircleIcon} />
        <Text variant="secondary" color="textMuted" style={styles.hintText}>
          {t('auth.deviceAccountHint')}
        </Text>
      </View>
      <Button
        label={t('auth.continueAs', { email })}
        onPress={() => signIn.mutateAsync().catch(handleSignInError)}
        isBusy={signIn.isPending}
        isDisabled={!isOnline}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hintText: { flex: 1 },
});
