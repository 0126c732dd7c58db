import { z } from 'zod';
import { buttonShape, profileTheme } from '../../db/schema/index.ts';
import { accentColors, accentNames } from './accents.ts';

export const themeSchema = z.enum(profileTheme.enumValues).meta({ id: 'Theme' });
export const buttonShapeSchema = z.enum(buttonShape.enumValues).meta({ id: 'ButtonShape' });

const accentHexValues: string[] = Object.values(accentColors);

export const accentSchema = z
  .string()
  .toUpperCase()
  .refine(
    (accent) => accentHexValues.includes(accent),
    `Expected one of ${accentHexValues.join(', ')}`,
  )
  .describe('The color of one of the accents in GET /appearance-options');

const pageColorsSchema = z
  .object({
    backgroundTop: z.string(),
    backgroundBottom: z.string(),
    text: z.string(),
    textMuted: z.string(),
    link: z.string(),
    stripe: z.string(),
    stripeAlternate: z.string(),
    surface: z.string().describe('Unstarred links and item cards'),
    border: z.string(),
    emphasis: z.string().describe('Starred links and the logo tile'),
    onEmphasis: z.string(),
  })
  .meta({ id: 'PageColors', description: 'Opaque colors as #RRGGBB' });

export const appearanceOptionsSchema = z
  .object({
    accents: z.array(
      z
        .object({
          name: z.enum(accentNames).meta({ id: 'AccentName' }),
          color: z.string(),
          themes: z.object({
            light: pageColorsSchema,
            dark: pageColorsSchema,
            brand: pageColorsSchema,
          }),
        })
        .meta({ id: 'AccentOption' }),
    ),
    buttonRadii: z
      .object({ rounded: z.int(), square: z.int(), pill: z.int() })
      .describe('Corner radius in CSS pixels of each button shape'),
  })
  .meta({ id: 'AppearanceOptions' });

export type Theme = z.output<typeof themeSchema>;
export type PageColors = z.output<typeof pageColorsSchema>;
export type AppearanceOptions = z.output<typeof appearanceOptionsSchema>;
