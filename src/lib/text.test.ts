import * as fc from 'fast-check';
import { textRules } from '@/api';
import testCases from '../../server/test-cases.json';
import { measureText, normalizeText } from './text';

// Fragments whose clusters depend on their neighbours, and arbitrary code points.
const textArbitrary = fc.string({
  maxLength: 40,
  unit: fc.oneof(
    fc.constantFrom(...testCases.text.flatMap(({ input }) => [...input])),
    fc.constantFrom(
      '\u200d',
      '\ufe0f',
      '\u1100',
      '\u1161',
      '\u11a8',
      '\u0600',
      '\u094d',
      '🇵',
      '🏽',
    ),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
});
const propertyOptions = { seed: 1, numRuns: 5000 };

test.each(testCases.text)('$name', ({ input, multiline, normalized, graphemeCount }) => {
  expect(measureText(input, { ...textRules.bio, multiline })).toMatchObject({
    normalizedText: normalized,
    graphemeCount,
  });
});

test.each(testCases.bio)(
  'a bio of $name has violation=$violation',
  ({ parts, graphemeCount, violation }) => {
    const text = parts.map(({ repeat, count }) => repeat.repeat(count)).join('');

    expect(measureText(text, textRules.bio)).toMatchObject({ graphemeCount, violation });
  },
);

test('normalisation is idempotent', () => {
  fc.assert(
    fc.property(textArbitrary, fc.boolean(), (text, multiline) => {
      const normalizedText = normalizeText(text, { multiline });
      expect(normalizeText(normalizedText, { multiline })).toBe(normalizedText);
    }),
    propertyOptions,
  );
});

test("the count equals Intl.Segmenter's", () => {
  const segmenter = new Intl.Segmenter();
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { normalizedText, graphemeCount } = measureText(text, textRules.bio);
      expect(graphemeCount).toBe([...segmenter.segment(normalizedText)].length);
    }),
    propertyOptions,
  );
});
