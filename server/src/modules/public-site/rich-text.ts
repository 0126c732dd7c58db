import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  href: string | null;
}

const ALLOWED_HREF_PATTERN = /^(https?:\/\/|mailto:)/i;
// linkifyjs ends a link at ASCII punctuation only, not at typographic quotes, 。, ، or an emoji.
const LINK_BOUNDARY_PATTERN = /((?![!-~])[\p{P}\p{S}])/u;

function splitLineIntoSegments(line: string): TextSegment[] {
  const tokens = line.split(LINK_BOUNDARY_PATTERN).flatMap((part) => tokenize(part));
  return tokens.map((token) => {
    const href = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), href: ALLOWED_HREF_PATTERN.test(href) ? href : null };
  });
}

/** Splits normalised text into lines of plain and linked segments. A blank line has no segments. */
export function parseRichText(text: string): TextSegment[][] {
  return text.split('\n').map(splitLineIntoSegments);
}
