import type * as Api from '@/api/generated';
import { defineFakeRoute } from '../route';

const accents: [Api.AccentName, string][] = [
  ['cobalt', '#1C44C4'],
  ['terracotta', '#B4491F'],
  ['teal', '#0F766E'],
  ['violet', '#5B2BB5'],
  ['berry', '#B0225F'],
  ['forest', '#1F6B3A'],
  ['ochre', '#8A5A00'],
  ['charcoal', '#2B2F3A'],
];

/** An approximation: only the server mixes the exact colors. */
function buildColors(
  background: string,
  text: string,
  emphasis: string,
  onEmphasis: string,
): Api.PageColors {
  return {
    backgroundTop: background,
    backgroundBottom: background,
    text,
    textMuted: text,
    link: text,
    stripe: emphasis,
    stripeAlternate: `${emphasis}40`,
    surface: background,
    border: `${text}30`,
    emphasis,
    onEmphasis,
  };
}

export const appearanceRoutes = [
  defineFakeRoute<Api.GetAppearanceOptionsData, Api.GetAppearanceOptionsResponses>(
    'get',
    '/appearance-options',
    200,
    () => ({
      accents: accents.map(([name, color]) => ({
        name,
        color,
        themes: {
          light: buildColors('#FFFFFF', '#111111', color, '#FFFFFF'),
          dark: buildColors('#111111', '#FFFFFF', color, '#FFFFFF'),
          brand: buildColors(color, '#FFFFFF', '#FFFFFF', color),
        },
      })),
      buttonRadii: { rounded: 16, square: 4, pill: 28 },
    }),
  ),
];
