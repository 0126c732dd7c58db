import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, sizes, spacing, useColors } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabBarProps {
  tabs: { label: string; icon: IconComponent; isSelected: boolean; onPress: () => void }[];
  /** The main action of the selected tab. */
  action?: ReactNode;
}

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ tabs, action }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { background } = useColors();
  const bottom = Math.max(insets.bottom, spacing.lg);
  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.55]}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.xxl }]}
      />
      <View style={[styles.bar, { bottom }]}>
        <View role="tablist" style={styles.pill}>
          {tabs.map(({ label, icon, isSelected, onPress }) => (
            <Touchable
              key={label}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={onPress}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon source={icon} size={24} color={isSelected ? 'primaryText' : 'text'} isFilled />
              <Text
                variant="captionStrong"
                color={isSelected ? 'primaryText' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
        {action}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    height: sizes.tabBar,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.cardTop,
    boxShadow: `0 8px 26px ${colors.shadow}, 0 0 0 1px ${colors.hairline}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.highlight },
}));
