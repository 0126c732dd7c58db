import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '@/lib/navigation';
import { sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** A tab's root screen has a large title and no back button. */
  isTab?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, onBack = navigateBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon={CaretLeftIcon} label={t('common.back')} onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant={isTab ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabHeader: { paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  title: { flex: 1 },
});
