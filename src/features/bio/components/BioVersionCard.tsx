import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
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
      <View style={styles.header}>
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
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
  text: { overflow: 'hidden' },
});
