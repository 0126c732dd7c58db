import { limits } from '@/api';
import { removeDiacritics } from '@/lib/search';

const FALLBACK_SLUG = 'page';

/** Characters that Unicode decomposition does not reduce to a to z. */
const transliterations: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
  ə: 'e',
  '&': '-and-',
  "'": '',
  '’': '',
};

/** Empty when `text` has no Latin letter and no digit. */
export function convertToSlug(text: string): string {
  return removeDiacritics(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, (character) => transliterations[character] ?? '-')
    .replace(/-+/g, '-')
    .replace(/^-|-$/g, '');
}

/** A slug for `title` that is within the length limit and not among `takenSlugs`. */
export function suggestSlug(title: string, takenSlugs: string[]): string {
  if (title.trim() === '') return '';
  const base = convertToSlug(title) || FALLBACK_SLUG;
  for (let attempt = 1; ; attempt++) {
    const suffix = attempt === 1 ? '' : `-${attempt}`;
    const slug = base.slice(0, limits.slugMaxLength - suffix.length).replace(/-$/, '') + suffix;
    if (!takenSlugs.includes(slug)) return slug;
  }
}
