import memoizeOne from 'memoize-one';
import { textRules } from '@/api';
import { measureText } from '@/lib/text';

/** Memoized, because the reducer, the field and the counter all measure the text of one keystroke. */
export const measureBio = memoizeOne((text: string) => measureText(text, textRules.bio));

export const normalizeBio = (text: string) => measureBio(text).normalizedText;
