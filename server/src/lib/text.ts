// The app repeats these rules in src/lib/text.ts; test-cases.json keeps the two equal.
import { countGraphemes } from 'unicode-segmenter/grapheme';

export interface TextRule {
  minLength: number;
  maxLength: number;
  maxBytes: number;
  multiline: boolean;
}

export type TextViolation = 'required' | 'too_long' | 'too_large';

/**
 * NFC, except that a run of more than 30 combining marks (the bound of UAX #15's Stream-Safe Text
 * Format) stays as it is: sorting a run takes quadratic time and would block the event loop.
 */
function composeText(text: string): string {
  // The capturing group puts the long runs at the odd indexes.
  return text
    .split(/(\p{M}{31,})/u)
    .map((part, index) => (index % 2 === 0 ? part.normalize('NFC') : part))
    .join('');
}

export function normalizeText(text: string, { multiline }: Pick<TextRule, 'multiline'>): string {
  const printableText = text
    .toWellFormed()
    .replace(/\r\n|[\r\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/(?!\n)\p{Cc}/gu, '');
  const normalizedText = composeText(printableText)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  return multiline ? normalizedText : normalizedText.replace(/\n+/g, ' ');
}

export function findTextViolation(normalizedText: string, rule: TextRule): TextViolation | null {
  const graphemeCount = countGraphemes(normalizedText);
  if (graphemeCount < rule.minLength) return 'required';
  if (graphemeCount > rule.maxLength) return 'too_long';
  if (Buffer.byteLength(normalizedText) > rule.maxBytes) return 'too_large';
  return null;
}
