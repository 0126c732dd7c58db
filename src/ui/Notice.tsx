import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useColors, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => unknown; isDisabled?: boolean };
}

/** An inline message. Warnings and errors are announced to screen readers. */
export function Notice({ title, message, tone = 'primary', icon, action }: NoticeProps) {
  const { foreground, fill } = tones[tone];
  const backgroundColor = useColors()[fill];
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon
        source={icon ?? (isAlert ? WarningCircleIcon : InfoIcon)}
        color={foreground}
        isFilled={!icon}
      />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'secondary'} color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="text" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.xs },
});
