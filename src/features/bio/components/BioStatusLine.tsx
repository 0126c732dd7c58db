import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';
import { textRules, type Profile } from '@/api';
import { i18n } from '@/i18n';
import { describeTextViolation } from '@/lib/describeTextViolation';
import type { TextMeasurement } from '@/lib/text';
import { useBioDraftStore } from '@/store/bioDrafts';
import { spacing, type ColorName } from '@/theme';
import { Icon, Text, type IconComponent } from '@/ui';
import {
  hasConflict,
  hasUnconfirmedSave,
  hasUnsavedText,
  type BioEditorState,
} from '../editor/reducer';
import { BioCounter } from './BioCounter';

interface BioStatusLineProps {
  profile: Profile;
  state: BioEditorState;
  measurement: TextMeasurement;
}

const statusAppearances = {
  empty: { icon: PencilSimpleIcon, color: 'textMuted' },
  saved: { icon: CheckCircleIcon, color: 'success' },
  savedLive: { icon: CheckCircleIcon, color: 'success' },
  unsaved: { icon: DeviceMobileIcon, color: 'textMuted' },
  unstored: { icon: WarningCircleIcon, color: 'warning' },
  unconfirmed: { icon: WarningCircleIcon, color: 'warning' },
  saving: { icon: ArrowsClockwiseIcon, color: 'textMuted' },
  conflict: { icon: WarningCircleIcon, color: 'warning' },
  failed: { icon: WarningCircleIcon, color: 'error' },
} as const satisfies Record<string, { icon: IconComponent; color: ColorName }>;

function getStatus(profile: Profile, state: BioEditorState, hasWriteFailed: boolean) {
  if (hasConflict(state)) return 'conflict';
  if (state.request.status !== 'idle') return state.request.status;
  if (hasUnsavedText(state)) return hasWriteFailed ? 'unstored' : 'unsaved';
  if (hasUnconfirmedSave(state)) return 'unconfirmed';
  if (state.saved.bioVersion === 0) return 'empty';
  return profile.status === 'live' ? 'savedLive' : 'saved';
}

export function BioStatusLine({ profile, state, measurement }: BioStatusLineProps) {
  const hasWriteFailed = useBioDraftStore((drafts) => drafts.hasWriteFailed);
  const status = getStatus(profile, state, hasWriteFailed);
  const violationMessage = describeTextViolation(measurement, textRules.bio);
  const { icon, color } = statusAppearances[violationMessage ? 'failed' : status];
  return (
    <View style={styles.line}>
      <Icon source={icon} size={18} color={color} isFilled />
      <Text
        variant="secondary"
        color={color === 'success' ? 'textMuted' : color}
        style={styles.message}
      >
        {violationMessage ?? i18n.t(`bio.status.${status}`)}
      </Text>
      <BioCounter measurement={measurement} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1, marginRight: spacing.xs },
});
