import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme';
import { Card, Text } from '@/ui';

interface BioVersionCardProps {
  caption: string;
  text: string;
  trailing?: ReactNode;
}

export function BioVersionCard({ caption, text, trailing }: BioVersionCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={[styles.header, !!trailing && styles.tallHeader]}>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
        {trailing}
      </View>
      <Text
        variant="secondary"
        color={text ? 'text' : 'placeholder'}
        selectable
        style={styles.text}
      >
        {text || t('bio.emptyText')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  tallHeader: { minHeight: sizes.compactButton },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
  text: { overflow: 'hidden' },
});
