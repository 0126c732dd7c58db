import { formatHex, interpolate } from 'culori';
import { accentColors, accentNames } from './accents.ts';
import type { AppearanceOptions, PageColors, Theme } from './schemas.ts';

const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** Mixes `ratio` (0 to 1) of `addedColor` into `baseColor`. */
function mixColors(baseColor: string, addedColor: string, ratio: number): string {
  return formatHex(interpolate([baseColor, addedColor])(ratio)).toUpperCase();
}

function resolveLightColors(accent: string): PageColors {
  const background = mixColors(WHITE, accent, 0.035);
  return {
    backgroundTop: background,
    backgroundBottom: background,
    text: mixColors('#111111', accent, 0.06),
    textMuted: mixColors('#595959', accent, 0.1),
    link: mixColors(accent, BLACK, 0.12),
    stripe: accent,
    stripeAlternate: mixColors(WHITE, accent, 0.22),
    surface: WHITE,
    border: mixColors('#EAEAEA', accent, 0.05),
    emphasis: accent,
    onEmphasis: WHITE,
  };
}

function resolveDarkColors(accent: string): PageColors {
  const background = mixColors('#0D0D0E', accent, 0.06);
  // Charcoal is too close to the background to show as a stripe or a button.
  const fill = accent === accentColors.charcoal ? mixColors(accent, WHITE, 0.2) : accent;
  return {
    backgroundTop: background,
    backgroundBottom: background,
    text: '#F5F7F7',
    textMuted: mixColors('#B4B7BA', accent, 0.08),
    link: mixColors(accent, WHITE, 0.58),
    stripe: fill,
    stripeAlternate: mixColors('#1A1A1B', fill, 0.24),
    surface: mixColors(background, WHITE, 0.06),
    border: mixColors(background, WHITE, 0.15),
    emphasis: fill,
    onEmphasis: WHITE,
  };
}

function resolveBrandColors(accent: string): PageColors {
  return {
    backgroundTop: mixColors(accent, BLACK, 0.06),
    backgroundBottom: mixColors(accent, BLACK, 0.36),
    text: WHITE,
    textMuted: mixColors(WHITE, accent, 0.1),
    link: WHITE,
    stripe: mixColors(accent, WHITE, 0.24),
    stripeAlternate: mixColors(accent, WHITE, 0.06),
    surface: mixColors(accent, WHITE, 0.01),
    border: mixColors(accent, WHITE, 0.3),
    emphasis: WHITE,
    onEmphasis: mixColors(accent, BLACK, 0.2),
  };
}

const colorResolvers = {
  light: resolveLightColors,
  dark: resolveDarkColors,
  brand: resolveBrandColors,
};

export function resolvePageColors(theme: Theme, accent: string): PageColors {
  return colorResolvers[theme](accent);
}

export const appearanceOptions: AppearanceOptions = {
  accents: accentNames.map((name) => {
    const color = accentColors[name];
    const themes = {
      light: resolveLightColors(color),
      dark: resolveDarkColors(color),
      brand: resolveBrandColors(color),
    };
    return { name, color, themes };
  }),
  buttonRadii: { rounded: 16, square: 4, pill: 28 },
};
