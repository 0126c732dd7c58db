// The app repeats these rules; test-cases.json keeps the two equal.
import { limits } from '../../limits.ts';

export type LinkUrlViolation =
  'invalid' | 'too_long' | 'url_scheme_unsupported' | 'url_has_credentials';

export function findLinkUrlViolation(trimmedUrl: string): LinkUrlViolation | null {
  if (trimmedUrl.length > limits.linkUrlMaxLength) return 'too_long';
  const url = URL.parse(trimmedUrl);
  // The parser would silently drop or encode a control character.
  if (!url || /\p{Cc}/u.test(trimmedUrl)) return 'invalid';
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return 'url_scheme_unsupported';
  if (url.username || url.password) return 'url_has_credentials';
  // Percent-encoding and punycode lengthen the URL.
  if (url.href.length > limits.linkUrlMaxLength) return 'too_long';
  return null;
}
