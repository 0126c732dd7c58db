import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@/api';
import { getProfileName } from '@/lib/profiles';
import { getInitial } from '@/lib/text';
import { useColors } from '@/theme';
import { Text } from '@/ui';

interface ProfileLogoProps {
  profile: Pick<Profile, 'displayName' | 'handle' | 'logoUrl' | 'accent'>;
  size: number;
  /** Replace the accent and the white initial, for the themed preview. */
  fillColor?: string;
  initialColor?: string;
  /** Shows through a transparent logo; white by default. */
  backdropColor?: string;
}

export const LOGO_RADIUS_RATIO = 0.3;

/** The logo, or the profile's initial on its accent. */
export function ProfileLogo({
  profile,
  size,
  fillColor = profile.accent,
  initialColor,
  backdropColor,
}: ProfileLogoProps) {
  const colors = useColors();
  const tileStyle = { width: size, height: size, borderRadius: size * LOGO_RADIUS_RATIO };
  const initialStyle = {
    color: initialColor ?? colors.onPrimary,
    fontSize: size * 0.44,
    lineHeight: size * 0.6,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        tileStyle,
        { backgroundColor: profile.logoUrl ? (backdropColor ?? colors.toggleThumb) : fillColor },
      ]}
    >
      {profile.logoUrl ? (
        <Image source={profile.logoUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <Text variant="title" allowFontScaling={false} style={initialStyle}>
          {getInitial(getProfileName(profile))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
