import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError, getProfilePreviewOptions } from '@/api';
import { useProfileQuery } from '@/api/profileCache';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryGate } from '@/components/QueryGate';
import { useProfileId } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import { getServices } from '@/services';
import { createStylesHook, radii, spacing } from '@/theme';
import { Notice, Screen } from '@/ui';
import { DraftNotice } from '../components/DraftNotice';
import { PageSkeleton } from '../components/PageSkeleton';
import { ShareButton } from '../components/ShareButton';

export function PreviewScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { HtmlView } = getServices();
  const { data: profile } = useProfileQuery();
  const query = useQuery({
    // With the generated `responseType: 'text'`, axios would leave a problem document unparsed.
    ...getProfilePreviewOptions({ path: { id: useProfileId() }, responseType: undefined }),
    // Any edit can change the page, so cached HTML is shown only during a refetch or offline.
    staleTime: 0,
  });
  const title = t('sharing.previewTitle');
  return (
    <QueryGate query={query} title={title} skeleton={<PageSkeleton />}>
      {(html) => (
        <Screen
          title={title}
          actions={profile?.status === 'live' && <ShareButton profile={profile} isIconOnly />}
          isScrollable={false}
          banner={<OfflineBanner cachedAt={query.dataUpdatedAt} />}
        >
          {isOnline && query.isError && (
            <Notice
              tone="warning"
              title={t('sharing.previewStale')}
              message={describeError(query.error)}
              action={{ label: t('common.retry'), onPress: () => query.refetch() }}
            />
          )}
          {profile?.status === 'draft' && <DraftNotice profile={profile} />}
          <View style={styles.frame}>
            <HtmlView html={html} label={t('sharing.previewLabel')} />
          </View>
        </Screen>
      )}
    </QueryGate>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flex: 1,
    marginBottom: spacing.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    backgroundColor: colors.cardTop,
  },
}));
