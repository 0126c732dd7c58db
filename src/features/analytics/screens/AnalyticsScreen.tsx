import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { getErrorCode, type AnalyticsMetric, type AnalyticsRange, type Profile } from '@/api';
import { useProfileQuery } from '@/api/profileCache';
import { DataScreen } from '@/components/DataScreen';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryGate } from '@/components/QueryGate';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ShareSheet } from '@/components/ShareSheet';
import { useIsOnline } from '@/lib/useIsOnline';
import { spacing, useColors } from '@/theme';
import { Card, SkeletonBlock } from '@/ui';
import { buildAnalyticsOptions } from '../api/analyticsQuery';
import { Breakdowns } from '../components/Breakdowns';
import { EmptyState } from '../components/EmptyState';
import { Overview, OverviewSkeleton } from '../components/Overview';
import { MetricSelector, RangeSelector } from '../components/Selectors';
import { UpdateFailedNotice } from '../components/UpdateFailedNotice';

// From iOS 26 a rightward drag anywhere navigates back, which would compete with scrubbing the
// chart. The swipe from the screen's edge remains.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const skeleton = (
  <>
    <SkeletonBlock height={38} />
    <Card>
      <SkeletonBlock height={38} />
      <OverviewSkeleton />
    </Card>
  </>
);

function AnalyticsReport({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [range, setRange] = useState<AnalyticsRange>('7d');
  const [metric, setMetric] = useState<AnalyticsMetric>('views');
  const [isSharing, setIsSharing] = useState(false);
  const query = useQuery({
    ...buildAnalyticsOptions(profile.id, range, metric),
    staleTime: 0,
    // The previous chart stays during a switch. Offline it would stay indefinitely, and an empty
    // state would describe a range that has not been counted yet.
    placeholderData: (previous) => (isOnline && previous?.totalCount ? previous : undefined),
  });
  if (getErrorCode(query.error) === 'not_found') return <NotFoundScreen />;

  const { data: analytics, isPlaceholderData: isSwitching } = query;

  function renderOverview() {
    if (!analytics) return <QueryPlaceholder query={query} skeleton={<OverviewSkeleton />} />;
    if (analytics.totalCount > 0) return <Overview analytics={analytics} />;
    return <EmptyState metric={analytics.metric} onShare={() => setIsSharing(true)} />;
  }

  return (
    <DataScreen
      title={t('analytics.title')}
      cachedAt={query.dataUpdatedAt}
      banner={analytics && <OfflineBanner cachedAt={query.dataUpdatedAt} />}
      actions={
        isSwitching && (
          <ActivityIndicator
            size={20}
            color={colors.primaryText}
            aria-label={t('analytics.updating')}
          />
        )
      }
    >
      <RangeSelector value={range} onChange={setRange} />
      {isOnline && query.isRefetchError && <UpdateFailedNotice query={query} />}
      <Card>
        <MetricSelector value={metric} onChange={setMetric} />
        <View style={isSwitching && styles.outdated}>{renderOverview()}</View>
      </Card>
      {analytics && (
        <View style={[styles.breakdowns, isSwitching && styles.outdated]}>
          <Breakdowns analytics={analytics} />
        </View>
      )}
      <ShareSheet profile={profile} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </DataScreen>
  );
}

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryGate title={t('analytics.title')} query={profileQuery} skeleton={skeleton}>
        {(profile) => <AnalyticsReport profile={profile} />}
      </QueryGate>
    </>
  );
}

const styles = StyleSheet.create({
  breakdowns: { gap: spacing.cardGap },
  outdated: { opacity: 0.6 },
});
