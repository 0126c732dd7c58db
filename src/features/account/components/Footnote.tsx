import { StyleSheet } from 'react-native';
import { Text } from '@/ui';

/** Explanatory text above or below a card, aligned with the section titles. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="secondary" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: 6 } });
