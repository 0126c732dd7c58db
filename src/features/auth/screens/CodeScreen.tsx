import { getStringAsync } from 'expo-clipboard';
import { Redirect } from 'expo-router';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '@/api';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/lib/useIsOnline';
import { spacing } from '@/theme';
import { Button, Card, IconCircle, Notice, Screen, showToast, Text } from '@/ui';
import { CodeInput } from '../components/CodeInput';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { parseCodeInput } from '../input';
import { usePendingCodeStore, type PendingCode } from '../pendingCode';

function CodeForm({ email, resendAllowedAt }: PendingCode) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const secondsUntilResend = useSecondsUntil(resendAllowedAt);
  const { code, changeCode, errorMessage, isCodeUnusable, canRetry, isVerifying, resend } =
    useCodeEntry(email);

  async function pasteCode() {
    const pastedCode = parseCodeInput(await getStringAsync());
    if (pastedCode.length === limits.codeLength) changeCode(pastedCode);
    else showToast(t('auth.nothingToPaste'), 'error');
  }

  return (
    <Screen title={t('auth.codeTitle')} banner={<OfflineBanner />}>
      <Card>
        <View style={styles.recipient}>
          <IconCircle icon={EnvelopeSimpleIcon} size={48} />
          <View style={styles.recipientTexts}>
            <Text variant="secondary" color="textMuted">
              {t('auth.codeSentTo')}
            </Text>
            <Text variant="headline">{email}</Text>
          </View>
        </View>
        <CodeInput
          code={code}
          onChange={changeCode}
          isInvalid={!!errorMessage && code === ''}
          isDisabled={isCodeUnusable}
        />
        {errorMessage && (
          <Notice
            tone="error"
            message={errorMessage}
            action={
              canRetry ? { label: t('common.retry'), onPress: () => changeCode(code) } : undefined
            }
          />
        )}
        {!isCodeUnusable && (
          <Button
            variant="tonal"
            icon={ClipboardTextIcon}
            label={isVerifying ? t('auth.verifying') : t('auth.paste')}
            onPress={pasteCode}
            isBusy={isVerifying}
          />
        )}
        <Button
          variant={isCodeUnusable ? 'primary' : 'text'}
          isCompact={!isCodeUnusable}
          label={
            secondsUntilResend > 0
              ? t('auth.resendIn', { seconds: secondsUntilResend })
              : t('auth.resend')
          }
          onPress={() => resend.mutate()}
          isBusy={resend.isPending}
          isDisabled={secondsUntilResend > 0 || !isOnline}
        />
      </Card>
      <View style={styles.help}>
        <Text variant="label">{t('auth.noMailTitle')}</Text>
        <Text variant="secondary" color="textMuted">
          {t('auth.noMailHelp', {
            hourlyLimit: limits.codesPerEmailPerHour,
            dailyLimit: limits.codesPerEmailPerDay,
            minutes: limits.codeLifetimeSeconds / 60,
          })}
        </Text>
      </View>
    </Screen>
  );
}

export function CodeScreen() {
  const pendingCode = usePendingCodeStore((state) => state.pendingCode);
  return pendingCode ? <CodeForm {...pendingCode} /> : <Redirect href="/sign-in" />;
}

const styles = StyleSheet.create({
  recipient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  recipientTexts: { flex: 1 },
  help: { gap: spacing.xs, padding: spacing.sm },
});
