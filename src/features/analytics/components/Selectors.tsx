import { useTranslation } from 'react-i18next';
import type { AnalyticsMetric, AnalyticsRange } from '@/api';
import { SegmentedControl } from '@/ui';

const RANGES: AnalyticsRange[] = ['7d', '30d', '90d', '1y'];
const METRICS: AnalyticsMetric[] = ['views', 'clicks'];

interface SelectorProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function RangeSelector(props: SelectorProps<AnalyticsRange>) {
  const { t } = useTranslation();
  const options = RANGES.map((value) => ({
    value,
    label: t(`analytics.rangeLabels.${value}`),
    accessibilityLabel: t(`analytics.rangeNames.${value}`),
  }));
  return <SegmentedControl label={t('analytics.range')} options={options} {...props} />;
}

export function MetricSelector(props: SelectorProps<AnalyticsMetric>) {
  const { t } = useTranslation();
  const options = METRICS.map((value) => ({ value, label: t(`analytics.metricNames.${value}`) }));
  return <SegmentedControl label={t('analytics.metric')} options={options} {...props} />;
}
