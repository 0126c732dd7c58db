import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  href: string | null;
}

const ALLOWED_HREF_PATTERN = /^(https?:\/\/|mailto:)/i;
// linkifyjs ends a link at ASCII punctuation only, not at typographic quotes, 。, ، or an emoji.
const LINK_BOUNDARY_PATTERN = /((?![!-~])[\p{P}\p{S}])/u;

// linkifyjs links an email address only when its bundled list has the top-level domain.
const EMAIL_PATTERN = /((?<![\p{L}\w.+'@/-])\w[\w.+'-]*@(?:[a-z\d-]+\.)+[a-z]{2,}(?![\p{L}\w]))/iu;

/** `split` returns the captured addresses at the odd indexes. */
function linkEmailAddresses(text: string): TextSegment[] {
  return text
    .split(EMAIL_PATTERN)
    .map((part, index) => ({ text: part, href: index % 2 === 1 ? `mailto:${part}` : null }));
}

function splitLineIntoSegments(line: string): TextSegment[] {
  const tokens = line.split(LINK_BOUNDARY_PATTERN).flatMap((part) => tokenize(part));
  return tokens.flatMap((token) => {
    if (!token.isLink) return linkEmailAddresses(token.toString());
    const href = token.toHref('https');
    return { text: token.toString(), href: ALLOWED_HREF_PATTERN.test(href) ? href : null };
  });
}

/** Splits normalized text into lines of plain and linked segments. A blank line has no segments. */
export function parseRichText(text: string): TextSegment[][] {
  return text.split('\n').map(splitLineIntoSegments);
}
