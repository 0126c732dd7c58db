import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/theme';
import { Card, SkeletonBlock } from '@/ui';

export function PageSkeleton() {
  return (
    <Card style={styles.page}>
      <SkeletonBlock width={96} height={96} radius={radii.card} />
      <SkeletonBlock width="50%" height={22} />
      <SkeletonBlock width="75%" />
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} height={sizes.button} radius={radii.field} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', paddingVertical: spacing.section },
});
