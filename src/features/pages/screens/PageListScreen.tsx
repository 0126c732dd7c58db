import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { limits, type Page } from '@/api';
import { AddEntryButton } from '@/components/AddEntryButton';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { navigateToProfile, useProfileId } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import { IconCircle, StateView, Text } from '@/ui';
import { SortableList } from '@/ui/SortableList';
import { SortableSkeleton } from '@/ui/SortableSkeleton';
import { pageList } from '../api/pageList';

function getRowContent(page: Page) {
  return {
    title: page.title,
    subtitle: `/${page.slug}`,
    leading: <IconCircle icon={FileTextIcon} />,
    onPress: () => navigateToProfile(page.profileId, `pages/${page.id}`),
  };
}

export function PageListScreen() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const isOnline = useIsOnline();
  const { query, entries: pages } = pageList.useEntries(profileId);
  const title = t('pages.heading');
  const addAction = {
    label: t('pages.add'),
    onPress: () => navigateToProfile(profileId, 'pages/new'),
  };
  const hasPages = pages.length > 0;
  return (
    <QueryGate query={query} title={title} skeleton={<SortableSkeleton rowCount={3} />}>
      {() => (
        <DataScreen
          title={title}
          cachedAt={query.dataUpdatedAt}
          footer={
            hasPages && (
              <AddEntryButton
                {...addAction}
                listName="pages"
                entryCount={pages.length}
                limit={limits.pagesPerProfile}
              />
            )
          }
        >
          {hasPages ? (
            <>
              <SortableList
                entries={pages}
                getRowContent={getRowContent}
                onReorder={(orderedIds) => pageList.reorderOptimistically(profileId, orderedIds)}
              />
              <Text variant="caption" color="textMuted" align="center">
                {t('pages.listHint')}
              </Text>
            </>
          ) : (
            <StateView
              icon={FileTextIcon}
              title={t('pages.emptyTitle')}
              message={t('pages.emptyMessage')}
              action={{ ...addAction, icon: PlusIcon, isDisabled: !isOnline }}
            />
          )}
        </DataScreen>
      )}
    </QueryGate>
  );
}
