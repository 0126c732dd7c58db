import { StyleSheet, View } from 'react-native';
import { IMAGE_FIELD_SIZE } from '@/components/FormImageField';
import { LOGO_RADIUS_RATIO } from '@/components/ProfileLogo';
import { sizes, spacing } from '@/theme';
import { Card, SkeletonBlock, SkeletonRows, SkeletonField } from '@/ui';

export function ItemFormSkeleton() {
  return (
    <>
      <Card style={styles.imageCard}>
        <SkeletonBlock
          width={IMAGE_FIELD_SIZE}
          height={IMAGE_FIELD_SIZE}
          radius={IMAGE_FIELD_SIZE * LOGO_RADIUS_RATIO}
        />
        <View style={styles.imageTexts}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="70%" height={12} />
          <SkeletonBlock width={132} height={sizes.compactButton} />
        </View>
      </Card>
      <Card>
        <SkeletonBlock height={sizes.touchTarget} />
        <SkeletonField />
        <View style={styles.priceRow}>
          <View style={styles.amount}>
            <SkeletonField />
          </View>
          <View style={styles.currency}>
            <SkeletonField />
          </View>
        </View>
        <SkeletonField isMultiline />
      </Card>
      <SkeletonRows rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  imageCard: { flexDirection: 'row', alignItems: 'center' },
  imageTexts: { flex: 1, gap: spacing.sm },
  priceRow: { flexDirection: 'row', gap: spacing.sm },
  amount: { flex: 3 },
  currency: { flex: 2 },
});
