// Repeats server/src/modules/public-site/rich-text.ts, only to style links in the preview;
// server/test-cases.json keeps the two equal.
import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  isLink: boolean;
}

const ALLOWED_HREF_PATTERN = /^(https?:\/\/|mailto:)/i;
const LINK_BOUNDARY_PATTERN = /((?![!-~])[\p{P}\p{S}])/u;
const EMAIL_PATTERN = /((?<![\p{L}\w.+'@/-])\w[\w.+'-]*@(?:[a-z\d-]+\.)+[a-z]{2,}(?![\p{L}\w]))/iu;

/** `split` returns the captured addresses at the odd indexes. */
function markEmailAddresses(text: string): TextSegment[] {
  return text.split(EMAIL_PATTERN).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}

export function splitLineIntoSegments(line: string): TextSegment[] {
  const tokens = line.split(LINK_BOUNDARY_PATTERN).flatMap((part) => tokenize(part));
  return tokens.flatMap((token) =>
    token.isLink
      ? { text: token.toString(), isLink: ALLOWED_HREF_PATTERN.test(token.toHref('https')) }
      : markEmailAddresses(token.toString()),
  );
}
