import testCases from '../../server/test-cases.json';
import { splitLineIntoSegments } from './richText';

test.each(testCases.richText)('$line links $linkedTexts', ({ line, linkedTexts }) => {
  const links = splitLineIntoSegments(line).filter(({ isLink }) => isLink);

  expect(links.map(({ text }) => text)).toEqual(linkedTexts);
});
