import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@/api';
import { spacing } from '@/theme';
import { Button, Sheet, Text } from '@/ui';
import { BioHistory } from './BioHistory';
import { BioPreview } from './BioPreview';

export function BioCardHeader({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'history' | 'preview' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headline" style={styles.title}>
        {t('bio.label')}
      </Text>
      <Button
        isCompact
        variant="text"
        icon={ClockCounterClockwiseIcon}
        label={t('bio.history')}
        onPress={() => setOpenSheet('history')}
      />
      <Button
        isCompact
        variant="text"
        icon={EyeIcon}
        label={t('bio.preview')}
        onPress={() => setOpenSheet('preview')}
      />
      <Sheet
        isOpen={openSheet === 'history'}
        title={t('bio.historySheet.title')}
        onClose={closeSheet}
      >
        <BioHistory profile={profile} onClose={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'preview'}
        title={t('bio.previewSheet.title')}
        onClose={closeSheet}
      >
        <BioPreview profile={profile} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flexGrow: 1 },
});
