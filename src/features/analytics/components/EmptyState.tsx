import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useTranslation } from 'react-i18next';
import type { AnalyticsMetric } from '@/api';
import { StateView } from '@/ui';

export function EmptyState({ metric, onShare }: { metric: AnalyticsMetric; onShare: () => void }) {
  const { t } = useTranslation();
  return (
    <StateView
      icon={ChartLineUpIcon}
      title={t(`analytics.emptyTitles.${metric}`)}
      message={t(`analytics.emptyMessages.${metric}`)}
      action={{ label: t('analytics.share'), icon: ExportIcon, onPress: onShare }}
    />
  );
}
