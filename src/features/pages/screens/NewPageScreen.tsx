import { useTranslation } from 'react-i18next';
import { PageForm } from '../components/PageForm';
import { PageFormGate } from '../components/PageFormGate';

export function NewPageScreen() {
  const { t } = useTranslation();
  return (
    <PageFormGate title={t('pages.newTitle')}>
      {(profile) => <PageForm profile={profile} />}
    </PageFormGate>
  );
}
