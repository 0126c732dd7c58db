// Repeats server/src/modules/public-site/rich-text.ts, only to style links in the preview.
import { tokenize } from 'linkifyjs';

const ALLOWED_HREF_PATTERN = /^(https?:\/\/|mailto:)/i;
const LINK_BOUNDARY_PATTERN = /((?![!-~])[\p{P}\p{S}])/u;

export function splitLineIntoSegments(line: string): { text: string; isLink: boolean }[] {
  return line
    .split(LINK_BOUNDARY_PATTERN)
    .flatMap((part) => tokenize(part))
    .map((token) => ({
      text: token.toString(),
      isLink: token.isLink && ALLOWED_HREF_PATTERN.test(token.toHref('https')),
    }));
}
