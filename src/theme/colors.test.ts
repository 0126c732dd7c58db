import { wcagContrast } from 'culori';
import { darkColors, lightColors, tones } from './colors';

const surfaces = ['background', 'cardTop', 'cardBottom', 'sheet', 'raised'];
const pairs = [
  ...['text', 'textMuted', 'primaryText', 'success', 'warning', 'error'].flatMap((foreground) =>
    surfaces.map((surface) => [foreground, surface]),
  ),
  ...Object.values(tones).map(({ foreground, fill }) => [foreground, fill]),
  ['placeholder', 'field'],
  ['onPrimary', 'primary'],
  ['onHeroMuted', 'heroTop'],
  ['heroBottom', 'onHero'],
  ['text', 'thumb'],
  ['primaryText', 'highlight'],
];

describe.each(Object.entries({ light: lightColors, dark: darkColors }))('%s', (_scheme, colors) => {
  test.each(pairs)('%s on %s has a contrast of 4.5:1', (foreground, background) => {
    expect(wcagContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
