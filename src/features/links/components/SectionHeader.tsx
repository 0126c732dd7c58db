import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { SectionTitle } from '@/ui';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <SectionTitle>{title}</SectionTitle>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The vertical margins of `SectionTitle`, so that both share a center line.
  action: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
