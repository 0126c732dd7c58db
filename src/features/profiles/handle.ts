import { limits, patterns } from '@/api';
import { removeDiacritics } from '@/lib/search';

const handlePattern = new RegExp(patterns.slug);

/** The text shown in the field: lower case, no accents or leading @, and hyphens for spaces. */
export function formatHandleInput(text: string): string {
  return removeDiacritics(text)
    .toLowerCase()
    .replace(/[\s_\u2010-\u2015-]+/g, '-')
    .replace(/^[@-]+/, '');
}

/** A trailing hyphen is the start of the next word, or the space that a keyboard appends. */
export function parseHandle(formattedInput: string): string {
  return formattedInput.replace(/-$/, '');
}

export function findHandleViolation(handle: string) {
  if (handle !== '' && !handlePattern.test(handle)) return 'invalid_characters';
  if (handle.length < limits.handleMinLength) return 'too_short';
  if (handle.length > limits.handleMaxLength) return 'too_long';
  return null;
}
