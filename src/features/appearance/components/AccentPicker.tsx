import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { AccentOption } from '@/api';
import { createStylesHook, radii, sizes, spacing } from '@/theme';
import { Icon, Touchable } from '@/ui';

interface AccentPickerProps {
  accents: AccentOption[];
  value: string;
  onChange: (color: string) => void;
}

export function AccentPicker({ accents, value, onChange }: AccentPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  const rowCount = accents.length * sizes.touchTarget <= rowWidth ? 1 : 2;
  const widthPercent = 100 / Math.ceil(accents.length / rowCount);
  return (
    <View role="radiogroup" aria-label={t('appearance.accent')} style={styles.grid}>
      {accents.map(({ name, color }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`appearance.accents.${name}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.cell, { width: `${widthPercent}%` }]}
        >
          <View style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon source={CheckIcon} size={16} color="onPrimary" />}
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.pill },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.heroStripe,
    borderRadius: radii.pill,
  },
}));
