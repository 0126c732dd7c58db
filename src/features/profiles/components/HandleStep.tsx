import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError, limits } from '@/api';
import { removeUrlScheme } from '@/lib/profiles';
import { spacing } from '@/theme';
import { Card, Icon, ListGroup, ListRow, Notice, Text, TextField, useAnnouncement } from '@/ui';
import { findHandleViolation, formatHandleInput, parseHandle } from '../handle';
import type { HandleCheck } from '../hooks/useHandleAvailability';

interface HandleStepProps {
  handleInput: string;
  onChange: (handleInput: string) => void;
  onSubmit: (() => void) | undefined;
  handleCheck: HandleCheck;
}

const errorKeys = {
  too_long: 'profiles.wizard.handleTooLong',
  invalid_characters: 'profiles.wizard.handleInvalidCharacters',
  invalid: 'profiles.wizard.handleInvalidCharacters',
  taken: 'profiles.wizard.handleTaken',
  reserved: 'profiles.wizard.handleReserved',
} as const;

const lengthLimits = { min: limits.handleMinLength, max: limits.handleMaxLength };

export function HandleStep({ handleInput, onChange, onSubmit, handleCheck }: HandleStepProps) {
  const { t } = useTranslation();
  const { query, availability, publicUrl } = handleCheck;
  const reason = findHandleViolation(parseHandle(handleInput)) ?? availability?.reason;
  useAnnouncement(availability?.available ? t('profiles.wizard.handleAvailable') : undefined);

  function describeHint() {
    if (availability?.available) return undefined;
    if (query.isFetching) return t('profiles.wizard.handleChecking');
    return t('profiles.wizard.handleRules', lengthLimits);
  }

  return (
    <>
      <Card>
        <Text variant="secondary" color="textMuted">
          {t('profiles.wizard.handleHelp')}
        </Text>
        <TextField
          label={t('profiles.wizard.handleLabel')}
          placeholder={t('profiles.wizard.handlePlaceholder')}
          value={handleInput}
          onChangeText={(text) => onChange(formatHandleInput(text))}
          onSubmitEditing={onSubmit}
          hint={describeHint()}
          error={reason && reason !== 'too_short' ? t(errorKeys[reason], lengthLimits) : undefined}
          leading={<Icon source={AtIcon} size={18} color="textMuted" />}
          trailing={
            availability?.available && (
              <View style={styles.check}>
                <Icon source={CheckCircleIcon} size={22} color="success" isFilled />
              </View>
            )
          }
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
        />
        {availability?.available && (
          <Text variant="captionStrong" color="success" style={styles.available}>
            {t('profiles.wizard.handleAvailable')}
          </Text>
        )}
        {query.isError && (
          <Notice
            tone="error"
            message={describeError(query.error)}
            action={{ label: t('common.retry'), onPress: () => query.refetch() }}
          />
        )}
      </Card>
      <ListGroup>
        <ListRow
          icon={GlobeIcon}
          title={t('profiles.wizard.addressLabel')}
          subtitle={
            publicUrl && !reason ? removeUrlScheme(publicUrl) : t('profiles.wizard.addressPending')
          }
          subtitleLineCount={3}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  check: { marginRight: spacing.md },
  // Takes the position of the field's hint.
  available: { marginTop: -6, paddingHorizontal: spacing.xs },
});
