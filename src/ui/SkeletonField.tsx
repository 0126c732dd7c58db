import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/theme';
import { SkeletonBlock } from './Skeleton';

const MULTILINE_HEIGHT = 98;

/** The shape of a text field with its label above and its hint or counter below. */
export function SkeletonField({ isMultiline }: { isMultiline?: boolean }) {
  return (
    <View style={styles.field}>
      <SkeletonBlock width={72} />
      <SkeletonBlock height={isMultiline ? MULTILINE_HEIGHT : sizes.field} radius={radii.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
});
