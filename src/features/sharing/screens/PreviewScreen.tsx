import { useQuery } from '@tanstack/react-query';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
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
import { PageSkeleton } from '../components/PageSkeleton';

export function PreviewScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { HtmlView } = getServices();
  const isDraft = useProfileQuery().data?.status === 'draft';
  const query = useQuery({
    // With the generated `responseType: 'text'`, axios would leave a problem document unparsed.
    ...getProfilePreviewOptions({ path: { id: useProfileId() }, responseType: undefined }),
    // Any edit can change the page, so the cached HTML only bridges the wait or a lost connection.
    staleTime: 0,
  });
  const title = t('sharing.previewTitle');
  return (
    <QueryGate query={query} title={title} skeleton={<PageSkeleton />}>
      {(html) => (
        <Screen
          title={title}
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
          {isDraft && <Notice icon={EyeSlashIcon} message={t('sharing.previewDraft')} />}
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
    marginHorizontal: -spacing.sm,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    backgroundColor: colors.cardTop,
  },
}));
