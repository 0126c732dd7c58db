import { wcagContrast } from 'culori';
import { expect, test } from 'vitest';
import { appearanceOptions } from './service.ts';

const combinations = appearanceOptions.accents.flatMap(({ name, themes }) =>
  Object.entries(themes).map(([theme, colors]) => ({ name, theme, colors })),
);

test('there are 24 combinations of theme and accent', () => {
  expect(combinations).toHaveLength(24);
});

test.each(combinations)('$theme with $name has a text contrast of 4.5:1', ({ colors }) => {
  const ratios = [colors.text, colors.textMuted, colors.link].flatMap((foreground) =>
    [colors.backgroundTop, colors.backgroundBottom, colors.surface].map((background) =>
      wcagContrast(foreground, background),
    ),
  );

  expect(
    Math.min(...ratios, wcagContrast(colors.onEmphasis, colors.emphasis)),
  ).toBeGreaterThanOrEqual(4.5);
});
