import { Image } from 'expo-image';
import { HandshakeIcon } from 'phosphor-react-native/src/icons/Handshake';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { StyleSheet, View } from 'react-native';
import type { Item } from '@/api';
import { createStylesHook, radii } from '@/theme';
import { Icon } from '@/ui';

export const THUMBNAIL_SIZE = 48;
const kindIcons = { product: TagIcon, service: HandshakeIcon };

/** The item's image, or the icon of its kind. */
export function ItemThumbnail({ item: { imageUrl, kind, visible } }: { item: Item }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, !visible && styles.hiddenTile]}>
      {imageUrl ? (
        <Image source={imageUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon source={kindIcons[kind]} size={22} color="primaryText" isFilled />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.primaryContainer,
  },
  hiddenTile: { opacity: 0.55 },
}));
