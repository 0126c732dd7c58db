import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '@/theme';
import { Text } from '@/ui';

interface WizardProgressProps {
  stepIndex: number;
  stepCount: number;
  title: string;
}

export function WizardProgress({ stepIndex, stepCount, title }: WizardProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.bars}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.bar, index <= stepIndex && styles.completedBar]} />
        ))}
      </View>
      <Text variant="captionStrong" color="textMuted">
        {t('profiles.wizard.step', { step: stepIndex + 1, stepCount })}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingHorizontal: spacing.xs },
  bars: { flexDirection: 'row', gap: 6, marginBottom: spacing.md },
  bar: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  completedBar: { backgroundColor: colors.primary },
}));
