import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme';
import { Card, SkeletonBlock, SkeletonFields, SkeletonRows } from '@/ui';

function SectionTitleSkeleton() {
  return (
    <View style={styles.sectionTitle}>
      <SkeletonBlock width={88} />
    </View>
  );
}

export function PrivacySkeleton() {
  return (
    <>
      <SectionTitleSkeleton />
      <SkeletonRows rowCount={1} />
      <SkeletonFields fieldCount={3} />
      <Card>
        <View style={styles.coordinatesRow}>
          <SkeletonBlock width={sizes.iconCircle} height={sizes.iconCircle} />
          <SkeletonBlock width="40%" />
        </View>
        <SkeletonBlock height={12} />
        <SkeletonBlock width="70%" height={12} />
        <SkeletonBlock height={sizes.button} />
      </Card>
      <SectionTitleSkeleton />
      <SkeletonRows rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: spacing.sm, paddingHorizontal: 6 },
  coordinatesRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
