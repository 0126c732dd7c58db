import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { textRules } from '@/api';
import type { TextMeasurement } from '@/lib/text';
import { spacing, useColors } from '@/theme';
import { Text } from '@/ui';

const LIMIT = textRules.bio.maxLength;
const WARNING_THRESHOLD = LIMIT - 20;

const RING_SIZE = 22;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = 9;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ringProps = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  strokeWidth: 3,
  fill: 'none',
};

const levelColors = {
  normal: { text: 'textMuted', ring: 'primary' },
  near: { text: 'warning', ring: 'warningMark' },
  over: { text: 'error', ring: 'error' },
} as const;

function getCounterLevel({ graphemeCount, violation }: TextMeasurement) {
  if (violation) return 'over';
  return graphemeCount >= WARNING_THRESHOLD ? 'near' : 'normal';
}

export function BioCounter({ measurement }: { measurement: TextMeasurement }) {
  const { t } = useTranslation();
  const colors = useColors();
  const level = getCounterLevel(measurement);
  const counts = { used: measurement.graphemeCount, limit: LIMIT };

  const announcedLevel = useRef(level);
  const announceLevel = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(t(`bio.counter.${level}`, counts));
  });
  useEffect(() => {
    if (announcedLevel.current !== level) announceLevel();
    announcedLevel.current = level;
  }, [level]);

  return (
    <View accessible aria-label={t('bio.counter.label', counts)} style={styles.counter}>
      <Text
        variant={level === 'normal' ? 'secondary' : 'label'}
        color={levelColors[level].text}
        isTabular
      >
        {`${counts.used}/${LIMIT}`}
      </Text>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...ringProps} stroke={colors.track} />
        {counts.used > 0 && (
          <Circle
            {...ringProps}
            stroke={colors[levelColors[level].ring]}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * Math.min(1, counts.used / LIMIT), RING_LENGTH]}
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
