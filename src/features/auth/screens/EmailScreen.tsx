import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '@/api';
import { FormTextField } from '@/components/FormTextField';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/lib/useIsOnline';
import { createStylesHook, sizes, spacing, useColors } from '@/theme';
import { AwningStripes, Button, Card, Notice, Text } from '@/ui';
import { DeviceAccountCard } from '../components/DeviceAccountCard';
import { PolicyFooter } from '../components/PolicyFooter';
import { StatusBarBackground } from '../components/StatusBarBackground';
import { useDeviceAccount } from '../hooks/useDeviceAccount';
import { isValidEmail, normalizeEmail } from '../input';
import { sendCode } from '../pendingCode';

// Keeps the error line and Continue above the keyboard.
const CARET_CLEARANCE = 132;
const SHORT_WINDOW_HEIGHT = 640;

function EmailForm({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { email: '' } });
  const [sendError, setSendError] = useState<string>();

  const submitEmail = form.handleSubmit(async ({ email }) => {
    setSendError(undefined);
    try {
      await sendCode(normalizeEmail(email));
      router.navigate('/code');
    } catch (error) {
      setSendError(describeError(error));
    }
  });

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.emailLabel')}
        placeholder={t('auth.emailPlaceholder')}
        validate={(email) =>
          isValidEmail(normalizeEmail(email)) ? undefined : t('auth.emailInvalid')
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={isOnline && !form.formState.isSubmitting ? submitEmail : undefined}
      />
      {sendError && <Notice tone="error" message={sendError} />}
      <Button
        variant={isPrimary ? 'primary' : 'tonal'}
        label={t('auth.continue')}
        onPress={submitEmail}
        isBusy={form.formState.isSubmitting}
        isDisabled={!isOnline}
      />
    </Card>
  );
}

export function EmailScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isShortWindow = height < SHORT_WINDOW_HEIGHT;
  const deviceAccount = useDeviceAccount();
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <AwningStripes
          height={insets.top + height * (isShortWindow ? 0.1 : 0.18)}
          stripeCount={width > sizes.contentMaxWidth ? 13 : 7}
          color={colors.stripe}
          alternateColor={colors.stripeAlternate}
        />
        <View style={styles.column}>
          <View style={[styles.introduction, isShortWindow && styles.shortIntroduction]}>
            <Text role="heading" variant="display">
              {t('auth.appName')}
            </Text>
            <Text color="textMuted" style={styles.slogan}>
              {t('auth.slogan')}
            </Text>
          </View>
          <OfflineBanner />
          {deviceAccount && <DeviceAccountCard {...deviceAccount} />}
          <EmailForm isPrimary={!deviceAccount} />
          <Text variant="secondary" color="textMuted" align="center">
            {t('auth.noPassword')}
          </Text>
          <PolicyFooter />
        </View>
      </KeyboardAwareScrollView>
      <StatusBarBackground />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.lg,
  },
  introduction: {
    gap: spacing.sm,
    marginTop: spacing.section,
    marginBottom: spacing.md,
    paddingHorizontal: 6,
  },
  shortIntroduction: { marginTop: spacing.md, marginBottom: 0 },
  slogan: { fontSize: 19, lineHeight: 26 },
}));
