import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppearanceOptions, ButtonShape, Theme } from '@/api';
import { spacing } from '@/theme';
import { SegmentedControl, SkeletonBlock, Text } from '@/ui';
import { findAccentLabel, type Appearance } from '../describeAppearance';
import { AccentPicker } from './AccentPicker';

const themes: Theme[] = ['light', 'dark', 'brand'];
const buttonShapes: ButtonShape[] = ['rounded', 'square', 'pill'];

interface AppearanceControlsProps {
  options: AppearanceOptions;
  appearance: Appearance;
  onChange: (name: keyof Appearance, value: string) => void;
}

function ControlLabel({ label, value }: { label: string; value?: string }) {
  return (
    <View aria-hidden style={styles.labelRow}>
      <Text variant="label">{label}</Text>
      {value ? (
        <Text variant="secondary" color="textMuted">
          {value}
        </Text>
      ) : null}
    </View>
  );
}

export function AppearanceControls({ options, appearance, onChange }: AppearanceControlsProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.control}>
        <ControlLabel label={t('appearance.theme')} />
        <SegmentedControl
          label={t('appearance.theme')}
          options={themes.map((value) => ({ value, label: t(`appearance.themes.${value}`) }))}
          value={appearance.theme}
          onChange={(theme) => onChange('theme', theme)}
        />
      </View>
      <View style={styles.control}>
        <ControlLabel
          label={t('appearance.accent')}
          value={findAccentLabel(appearance.accent, options)}
        />
        <AccentPicker
          accents={options.accents}
          value={appearance.accent}
          onChange={(accent) => onChange('accent', accent)}
        />
      </View>
      <View style={styles.control}>
        <ControlLabel label={t('appearance.buttonShape')} />
        <SegmentedControl
          label={t('appearance.buttonShape')}
          options={buttonShapes.map((value) => ({
            value,
            label: t(`appearance.buttonShapes.${value}`),
          }))}
          value={appearance.buttonShape}
          onChange={(buttonShape) => onChange('buttonShape', buttonShape)}
        />
      </View>
    </>
  );
}

export function AppearanceControlsSkeleton() {
  return Array.from({ length: 3 }, (_, index) => (
    <View key={index} style={styles.skeletonControl}>
      <SkeletonBlock width="25%" />
      <SkeletonBlock height={38} />
    </View>
  ));
}

const styles = StyleSheet.create({
  control: { gap: 6 },
  skeletonControl: { gap: spacing.sm, paddingTop: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
