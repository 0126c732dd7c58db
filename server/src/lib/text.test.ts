import * as fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { expect, test } from 'vitest';
import testCases from '../../test-cases.json' with { type: 'json' };
import { normalizeText } from './text.ts';

test.each(testCases.text)('$name', ({ input, multiline, normalized, graphemeCount }) => {
  expect(normalizeText(input, { multiline })).toBe(normalized);
  expect(countGraphemes(normalized)).toBe(graphemeCount);
});

test('normalization is idempotent', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...testCases.text.flatMap(({ input }) => [...input])),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40 }), fc.boolean(), (text, multiline) => {
      const normalizedText = normalizeText(text, { multiline });
      expect(normalizeText(normalizedText, { multiline })).toBe(normalizedText);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
