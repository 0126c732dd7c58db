import { useQuery } from '@tanstack/react-query';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listLinksOptions, type AppearanceOptions, type Link, type Profile } from '@/api';
import { findPageColors } from '@/components/ProfilePreview';
import { spacing } from '@/theme';
import { Text } from '@/ui';

const MAX_LINK_COUNT = 3;
const BUTTON_HEIGHT = 40;
/** The height of the public page's buttons, to which `buttonRadii` refers. */
const PAGE_BUTTON_HEIGHT = 56;
const ICON_SIZE = 14;

/** The profile's first links, or samples while it has none. */
function usePreviewLinks(profileId: string): Pick<Link, 'title' | 'starred'>[] {
  const { t } = useTranslation();
  const { data: links = [] } = useQuery(listLinksOptions({ path: { id: profileId } }));
  if (links.length > 0) return links.slice(0, MAX_LINK_COUNT);
  return [
    { title: t('appearance.sampleStarredLink'), starred: true },
    { title: t('appearance.sampleLink'), starred: false },
  ];
}

export function PreviewLinks({
  profile,
  options,
}: {
  profile: Profile;
  options: AppearanceOptions;
}) {
  const links = usePreviewLinks(profile.id);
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
