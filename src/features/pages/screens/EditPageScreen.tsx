import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProfileQuery } from '@/api/profileCache';
import { EntryGate } from '@/components/EntryGate';
import { QueryGate } from '@/components/QueryGate';
import { SkeletonFields } from '@/ui';
import { pageList } from '../api/pageList';
import { PageForm } from '../components/PageForm';

export function EditPageScreen() {
  const { t } = useTranslation();
  const { profileId, pageId } = useLocalSearchParams<{ profileId: string; pageId: string }>();
  const profileQuery = useProfileQuery();
  const pageQuery = pageList.useEntryQuery(profileId, pageId);
  const title = t('pages.editTitle');
  return (
    <QueryGate query={profileQuery} title={title} skeleton={<SkeletonFields fieldCount={3} />}>
      {(profile) => (
        <EntryGate key={pageId} query={pageQuery} title={title}>
          {(page) => <PageForm profile={profile} page={page} />}
        </EntryGate>
      )}
    </QueryGate>
  );
}
