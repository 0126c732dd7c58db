// Repeats server/src/lib/text.ts; server/test-cases.json keeps the two equal.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextRule {
  minLength: number;
  maxLength: number;
  maxBytes: number;
  multiline: boolean;
}

export interface TextMeasurement {
  normalizedText: string;
  graphemeCount: number;
  violation: 'required' | 'too_long' | 'too_large' | null;
}

/** NFC, except for runs of more than 30 combining marks, which would take quadratic time to sort. */
function composeText(text: string): string {
  // The capturing group puts the long runs at the odd indexes.
  return text
    .split(/(\p{M}{31,})/u)
    .map((part, index) => (index % 2 === 0 ? part.normalize('NFC') : part))
    .join('');
}

export function normalizeText(text: string, { multiline }: Pick<TextRule, 'multiline'>): string {
  const printableText = text
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .replace(/\r\n|[\r\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/(?!\n)\p{Cc}/gu, '');
  const normalizedText = composeText(printableText)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  return multiline ? normalizedText : normalizedText.replace(/\n+/g, ' ');
}

function findViolation(normalizedText: string, graphemeCount: number, rule: TextRule) {
  if (graphemeCount < rule.minLength) return 'required';
  if (graphemeCount > rule.maxLength) return 'too_long';
  if (new TextEncoder().encode(normalizedText).length > rule.maxBytes) return 'too_large';
  return null;
}

export function measureText(text: string, rule: TextRule): TextMeasurement {
  const normalizedText = normalizeText(text, rule);
  const graphemeCount = countGraphemes(normalizedText);
  return {
    normalizedText,
    graphemeCount,
    violation: findViolation(normalizedText, graphemeCount, rule),
  };
}

export function getInitial(name: string): string {
  const [firstGrapheme = ''] = splitGraphemes(name);
  return firstGrapheme.toUpperCase();
}
