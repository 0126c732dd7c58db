import { i18n } from '@/i18n';
import type { TextMeasurement, TextRule } from './text';

export function describeTextViolation(
  { violation, graphemeCount }: TextMeasurement,
  rule: TextRule,
) {
  if (violation === 'too_long') {
    return i18n.t('common.shortenBy', { count: graphemeCount - rule.maxLength });
  }
  return violation ? i18n.t(`fieldErrors.${violation}`) : undefined;
}
