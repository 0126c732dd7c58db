import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/theme';
import { ListGroup } from './ListGroup';
import { SkeletonBlock } from './Skeleton';
import { CONTROL_INSET } from './SortableRow';

interface SortableSkeletonProps {
  rowCount: number;
  /** The size and radius of the rows' `leading` element; those of an icon circle by default. */
  leadingSize?: number;
  leadingRadius?: number;
}

/** The shape of a `SortableList`. */
export function SortableSkeleton(props: SortableSkeletonProps) {
  const { rowCount, leadingSize = sizes.iconCircle, leadingRadius = radii.pill } = props;
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.handle}>
            <SkeletonBlock width={8} height={16} />
          </View>
          <SkeletonBlock width={leadingSize} height={leadingSize} radius={leadingRadius} />
          <View style={styles.texts}>
            <SkeletonBlock width="65%" />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  handle: { width: CONTROL_INSET, alignItems: 'center', paddingLeft: spacing.xs },
  texts: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
});
