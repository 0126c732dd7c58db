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

// Digit groups joined by single separators count as one number, such as a phone number.
const NUMBER_PATTERN = /\+?\b\d+(?:[ \u00A0.-]\d+)*\b/g;
const CODE_PATTERN = /^\d{3}[ \u00A0-]?\d{3}$/;

/** The first standalone six-digit number in `text`, such as "482913" or "482 913". */
export function findCodeInText(text: string): string | undefined {
  const numbers = convertDigitsToAscii(text).match(NUMBER_PATTERN);
  const code = numbers?.find((number) => CODE_PATTERN.test(number));
  return code && extractDigits(code);
}
