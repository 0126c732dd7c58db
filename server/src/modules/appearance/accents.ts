export const accentColors = {
  cobalt: '#1C44C4',
  terracotta: '#B4491F',
  teal: '#0F766E',
  violet: '#5B2BB5',
  berry: '#B0225F',
  forest: '#1F6B3A',
  ochre: '#8A5A00',
  charcoal: '#2B2F3A',
} as const;

export type AccentName = keyof typeof accentColors;

export const accentNames = Object.keys(accentColors) as AccentName[];
