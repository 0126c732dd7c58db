import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconCircle, Text } from '@/ui';

/** Smaller than `StateView`, because it shares the screen with the bio editor. */
export function EmptyLinksCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconCircle icon={LinkSimpleIcon} />
      <View style={styles.texts}>
        <Text variant="headline">{t('links.emptyTitle')}</Text>
        <Text variant="secondary" color="textMuted">
          {t('links.emptyMessage')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
