import { useQuery } from '@tanstack/react-query';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listLinksOptions, type AppearanceOptions, type Link, type Profile } from '@/api';
import { findPageColors } from '@/components/ProfilePreview';
import { spacing } from '@/theme';
import { Text } from '@/ui';

const BUTTON_HEIGHT = 40;
/** The height of the public page's buttons, to which `buttonRadii` refers. */
const PAGE_BUTTON_HEIGHT = 56;
const ICON_SIZE = 14;

export interface PreviewLinksProps {
  profile: Profile;
  options: AppearanceOptions;
  /** The route passes this in, since the rule belongs to the links feature. */
  isLinkLive: (link: Link) => boolean;
  maxLinkCount: number;
}

/** The first links of the public page, or samples while it has none. */
export function PreviewLinks({ profile, options, isLinkLive, maxLinkCount }: PreviewLinksProps) {
  const { t } = useTranslation();
  const { data: allLinks = [] } = useQuery(listLinksOptions({ path: { id: profile.id } }));
  const liveLinks = allLinks.filter(isLinkLive);
  const sampleLinks = [
    { title: t('appearance.sampleStarredLink'), starred: true },
    { title: t('appearance.sampleLink'), starred: false },
  ];
  const links = (liveLinks.length > 0 ? liveLinks : sampleLinks).slice(0, maxLinkCount);
  const colors = findPageColors(options, profile);
  const borderRadius =
    (options.buttonRadii[profile.buttonShape] * BUTTON_HEIGHT) / PAGE_BUTTON_HEIGHT;
  return (
    <View style={styles.list}>
      {links.map(({ title, starred }, index) => {
        const color = starred ? colors.onEmphasis : colors.text;
        const backgroundColor = starred ? colors.emphasis : colors.surface;
        const borderColor = starred ? colors.emphasis : colors.border;
        return (
          <View key={index} style={[styles.button, { borderRadius, backgroundColor, borderColor }]}>
            <View style={styles.iconSlot}>
              {starred && <StarIcon size={ICON_SIZE} color={color} weight="fill" />}
            </View>
            <Text
              variant="label"
              align="center"
              numberOfLines={1}
              style={[styles.title, { color }]}
            >
              {title}
            </Text>
            <ArrowUpRightIcon size={ICON_SIZE} color={color} weight="bold" />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.md },
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardGap,
    borderWidth: 1,
  },
  iconSlot: { width: ICON_SIZE },
  title: { flex: 1 },
});
