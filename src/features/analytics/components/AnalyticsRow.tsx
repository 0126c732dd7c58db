import { useQuery } from '@tanstack/react-query';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { ListRow } from '@/ui';
import { buildAnalyticsOptions } from '../api/analyticsQuery';

export function AnalyticsRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { data } = useQuery(buildAnalyticsOptions(profile.id, '7d', 'views'));

  function getSubtitle() {
    if (!data) return t('analytics.rowSubtitle');
    if (data.totalCount === 0) return t('analytics.rowNoViews');
    return t('analytics.rowViews', { count: data.totalCount });
  }

  return (
    <ListRow
      icon={ChartLineUpIcon}
      title={t('analytics.title')}
      subtitle={getSubtitle()}
      onPress={() => navigateToProfile(profile.id, 'analytics')}
    />
  );
}
