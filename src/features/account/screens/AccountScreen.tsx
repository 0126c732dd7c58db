import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';
import { listSessionsOptions } from '@/api';
import { DataScreen } from '@/components/DataScreen';
import { EmailText } from '@/components/EmailText';
import { useSessionStore } from '@/store/session';
import { ListGroup, ListRow, Text } from '@/ui';
import { membershipOptions } from '../api/organisation';
import { IdentityHero } from '../components/IdentityHero';
import { LogOutRow } from '../components/LogOutRow';

/** Never waits for a query, so that Log out is reachable in every state. */
export function AccountScreen() {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.session?.email ?? '');
  const { data: membership } = useQuery(membershipOptions);
  const { data: sessions, dataUpdatedAt } = useQuery(listSessionsOptions());

  const organisationSummary = membership
    ? (membership.organisation?.name ?? t('account.organisation.summaryNone'))
    : t('account.organisation.summaryUnknown');
  const devicesSummary = sessions
    ? t('account.devices.summary', { count: sessions.length })
    : t('account.devices.summaryUnknown');

  return (
    <DataScreen title={t('account.title')} isTab cachedAt={dataUpdatedAt}>
      <IdentityHero icon={UserCircleIcon} caption={t('account.signedInAs')}>
        <EmailText email={email} color="onHero" />
      </IdentityHero>
      <ListGroup>
        <ListRow
          icon={BuildingsIcon}
          title={t('account.organisation.title')}
          subtitle={organisationSummary}
          onPress={() => router.navigate('/organisation')}
        />
        <ListRow
          icon={DevicesIcon}
          title={t('account.devices.title')}
          subtitle={devicesSummary}
          onPress={() => router.navigate('/devices')}
        />
        <ListRow
          icon={LightbulbIcon}
          title={t('account.featureRequest.title')}
          subtitle={t('account.featureRequest.summary')}
          onPress={() => router.navigate('/feature-request')}
        />
        <ListRow
          icon={FileTextIcon}
          title={t('account.policies.title')}
          subtitle={t('account.policies.summary')}
          onPress={() => router.navigate('/policies')}
        />
      </ListGroup>
      <ListGroup>
        <LogOutRow />
        <ListRow
          icon={TrashIcon}
          title={t('account.deletion.title')}
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </DataScreen>
  );
}
