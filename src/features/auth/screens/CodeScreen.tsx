import { getStringAsync } from 'expo-clipboard';
import { Redirect } from 'expo-router';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '@/api';
import { EmailText } from '@/components/EmailText';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/lib/useIsOnline';
import { spacing } from '@/theme';
import { Button, Card, Notice, Screen, showToast, Text } from '@/ui';
import { CodeInput } from '../components/CodeInput';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { findCodeInText } from '../input';
import { usePendingCodeStore, type PendingCode } from '../pendingCode';

function CodeForm({ email, resendAllowedAt }: PendingCode) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const secondsUntilResend = useSecondsUntil(resendAllowedAt);
  const {
    code,
    changeCode,
    errorMessage,
    isCodeUnusable,
    canRetry,
    isUnsent,
    isVerifying,
    resend,
  } = useCodeEntry(email);

  const submitCode = () => changeCode(code);

  async function pasteCode() {
    const pastedCode = findCodeInText(await getStringAsync());
    if (pastedCode) changeCode(pastedCode);
    else showToast(t('auth.nothingToPaste'), 'error');
  }

  return (
    <Screen title={t('auth.codeTitle')} banner={<OfflineBanner />}>
      <Card>
        <View style={styles.recipient}>
          <Text variant="secondary" color="textMuted" align="center">
            {t('auth.codeSentTo')}
          </Text>
          <EmailText email={email} align="center" />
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
              canRetry
                ? { label: t('common.retry'), onPress: submitCode, isDisabled: !isOnline }
                : undefined
            }
          />
        )}
        {isUnsent && (
          <Button label={t('auth.continue')} onPress={submitCode} isDisabled={!isOnline} />
        )}
        {!isCodeUnusable && !isUnsent && (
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
  recipient: { gap: 2, marginVertical: spacing.xs },
  help: { gap: spacing.xs, padding: spacing.sm },
});
