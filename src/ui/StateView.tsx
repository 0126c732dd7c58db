import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { ShopIllustration } from './ShopIllustration';
import { Text } from './Text';

interface StateViewProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, error, offline or success state: an illustration, one sentence and one action. */
export function StateView({ icon, title, message, action }: StateViewProps) {
  return (
    <View style={styles.state}>
      <ShopIllustration icon={icon} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: spacing.md },
});
