import { limits, patterns } from '@/api';
import { convertDigitsToAscii } from '@/lib/digits';

const emailPattern = new RegExp(patterns.email);

/** Also removes what copying an address brings along: `mailto:` and invisible format characters. */
export function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

export function isValidEmail(email: string): boolean {
  return email.length <= limits.emailMaxLength && emailPattern.test(email);
}

const extractDigits = (text: string) => convertDigitsToAscii(text).replace(/\D/g, '');

/** The digits of the field's new `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode = ''): string {
  const insertedDigits = text.startsWith(previousCode)
    ? extractDigits(text.slice(previousCode.length))
    : '';
  const digits = insertedDigits.length >= limits.codeLength ? insertedDigits : extractDigits(text);
  return digits.slice(0, limits.codeLength);
}
