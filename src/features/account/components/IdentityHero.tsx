import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Card, IconCircle, Text, type IconComponent } from '@/ui';

interface IdentityHeroProps extends PropsWithChildren {
  icon: IconComponent;
  caption: string;
}

/** `children` is the name, which gets the full width of the card. */
export function IdentityHero({ icon, caption, children }: IdentityHeroProps) {
  return (
    <Card isHero>
      <View accessible style={styles.content}>
        <View style={styles.header}>
          <IconCircle icon={icon} size={32} />
          <Text variant="secondary" color="onHeroMuted" style={styles.caption}>
            {caption}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
