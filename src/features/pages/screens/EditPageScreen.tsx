import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EntryGate } from '@/components/EntryGate';
import { pageList } from '../api/pageList';
import { PageForm } from '../components/PageForm';
import { PageFormGate } from '../components/PageFormGate';

export function EditPageScreen() {
  const { t } = useTranslation();
  const { profileId, pageId } = useLocalSearchParams<{ profileId: string; pageId: string }>();
  const pageQuery = pageList.useEntryQuery(profileId, pageId);
  const title = t('pages.editTitle');
  return (
    <PageFormGate title={title}>
      {(profile) => (
        <EntryGate key={pageId} query={pageQuery} title={title}>
          {(page) => <PageForm profile={profile} page={page} />}
        </EntryGate>
      )}
    </PageFormGate>
  );
}
