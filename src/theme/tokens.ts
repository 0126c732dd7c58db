import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, cardGap: 14, lg: 16, xl: 20, xxl: 24, section: 32 };

export const radii = { small: 12, field: 18, card: 28, sheet: 40, pill: 999 };

export const sizes = {
  touchTarget: 44,
  iconCircle: 40,
  field: 50,
  button: 52,
  compactButton: 40,
  row: 62,
  tabBar: 62,
  contentMaxWidth: 600,
};

export const MOTION_DURATION_MS = 220;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400', letterSpacing: -0.2 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.1 },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.1 },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '600', letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400', letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
