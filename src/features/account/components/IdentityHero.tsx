import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Card, IconCircle, Text, type IconComponent } from '@/ui';

interface IdentityHeroProps {
  icon: IconComponent;
  caption: string;
  name: string;
}

export function IdentityHero({ icon, caption, name }: IdentityHeroProps) {
  return (
    <Card isHero>
      <View style={styles.content}>
        <IconCircle icon={icon} size={52} />
        <View accessible style={styles.texts}>
          <Text variant="secondary" color="onHeroMuted">
            {caption}
          </Text>
          <Text variant="headline" color="onHero" align="left">
            {name}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});
