import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="headline" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: 6 },
});
