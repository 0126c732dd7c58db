import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useSessionStore } from '@/store/session';
import { ListGroup, ListRow, Screen } from '@/ui';
import { confirmLosingBioDrafts, logOutOfThisApp } from '../api/logOut';

async function confirmAndLogOut() {
  if (await confirmLosingBioDrafts()) await logOutOfThisApp();
}

export function AccountScreen() {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.session?.email);
  return (
    <Screen title={t('account.title')} isTab banner={<OfflineBanner />}>
      <ListGroup>
        <ListRow icon={EnvelopeSimpleIcon} title={t('account.signedInAs')} subtitle={email} />
        <ListRow icon={SignOutIcon} title={t('account.logOut')} onPress={confirmAndLogOut} />
      </ListGroup>
    </Screen>
  );
}
