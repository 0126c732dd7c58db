import { useTranslation } from 'react-i18next';
import { useProfileQuery } from '@/api/profileCache';
import { QueryGate } from '@/components/QueryGate';
import { SkeletonFields } from '@/ui';
import { PageForm } from '../components/PageForm';

export function NewPageScreen() {
  const { t } = useTranslation();
  return (
    <QueryGate
      query={useProfileQuery()}
      title={t('pages.newTitle')}
      skeleton={<SkeletonFields fieldCount={3} />}
    >
      {(profile) => <PageForm profile={profile} />}
    </QueryGate>
  );
}
