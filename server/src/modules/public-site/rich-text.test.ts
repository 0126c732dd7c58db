import { expect, test } from 'vitest';
import testCases from '../../../test-cases.json' with { type: 'json' };
import { parseRichText } from './rich-text.ts';

test.each(testCases.richText)('$line links $linkedTexts', ({ line, linkedTexts }) => {
  const links = parseRichText(line)
    .flat()
    .filter(({ href }) => href !== null);

  expect(links.map(({ text }) => text)).toEqual(linkedTexts);
});
