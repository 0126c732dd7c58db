// `findLinkUrlViolation` repeats the server's rule; server/test-cases.json keeps the two equal.
// The server normalizes the URL, because Expo's URL class has no punycode.
import { limits } from '@/api/generated/constants.gen';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
const HOST_WITH_PORT_PATTERN = /^[^:/]+\.[^:/]+:\d+([/?#]|$)/;
const EMAIL_PATTERN = /^mailto:|^[^\s:/@]+@[^\s:/@]+$/i;
const PHONE_PATTERN = /^(tel|sms):|^\+?[\d\s()-]+$/i;
const AUTHORITY_PATTERN = /^https?:\/*([^/?#]*)/i;
/** The URL parser accepts these characters in a host, but no registered domain contains them. */
const HOST_PUNCTUATION_PATTERN = /[!"$&'()*+;=`{}~‘’“”«»]/;

/** Trims `input`, and prefixes https:// when it has no scheme. */
export function addUrlScheme(input: string): string {
  const text = input.trim();
  const hasScheme = SCHEME_PATTERN.test(text) && !HOST_WITH_PORT_PATTERN.test(text);
  return hasScheme ? text : `https://${text.replace(/^\/\//, '')}`;
}

export function findLinkUrlViolation(trimmedUrl: string) {
  if (trimmedUrl.length > limits.linkUrlMaxLength) return 'too_long';
  if (!URL.canParse(trimmedUrl) || /\p{Cc}/u.test(trimmedUrl)) return 'invalid';
  const url = new URL(trimmedUrl);
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return 'url_scheme_unsupported';
  if (url.username || url.password) return 'url_has_credentials';
  return url.href.length > limits.linkUrlMaxLength ? 'too_long' : null;
}

function findHostViolation(url: string) {
  // Read from the text, because `URL.hostname` encodes non-ASCII punctuation on some platforms.
  const authority = AUTHORITY_PATTERN.exec(url)?.[1] ?? '';
  if (authority.includes(',')) return 'host_has_comma';
  if (HOST_PUNCTUATION_PATTERN.test(authority)) return 'host_has_punctuation';
  // A single label, as in "menu" or "https//bakery.example", is no public host.
  return /[^.][.:][^.]/.test(new URL(url).hostname) ? null : 'invalid';
}

/** The server's rule, plus the mistakes that it would accept or not explain. */
export function findUrlInputViolation(input: string) {
  const text = input.trim();
  if (text === '') return 'required';
  if (text.startsWith('@')) return 'social_handle';
  if (EMAIL_PATTERN.test(text)) return 'email_address';
  if (PHONE_PATTERN.test(text)) return 'phone_number';
  if (/\s/.test(text)) return 'has_whitespace';
  const url = addUrlScheme(text);
  return findLinkUrlViolation(url) ?? findHostViolation(url);
}
