import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';
import type { Organisation } from '@/api';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { useSessionStore } from '@/store/session';
import { radii } from '@/theme';
import { ListGroup, ListRow, SkeletonBlock, SkeletonRows, StateView, Text } from '@/ui';
import { membershipOptions } from '../api/organisation';
import { Footnote } from '../components/Footnote';
import { IdentityHero } from '../components/IdentityHero';

const skeleton = (
  <>
    <SkeletonBlock height={124} radius={radii.card} />
    <SkeletonRows rowCount={2} />
  </>
);

function OrganisationDetails({ name, domain, role }: Organisation) {
  const { t } = useTranslation();
  return (
    <>
      <IdentityHero icon={BuildingsIcon} caption={t('account.organisation.caption')}>
        <Text variant="headline" color="onHero" align="left">
          {name}
        </Text>
      </IdentityHero>
      <ListGroup>
        <ListRow
          icon={SealCheckIcon}
          title={t('account.organisation.domain')}
          subtitle={domain}
          subtitleLineCount={3}
        />
        <ListRow
          icon={UserCircleIcon}
          title={t('account.organisation.role')}
          subtitle={t(`account.organisation.roles.${role}`)}
        />
      </ListGroup>
      <Footnote>{t('account.organisation.hint', { domain })}</Footnote>
    </>
  );
}

function NoOrganisation() {
  const { t } = useTranslation();
  const domain = useSessionStore((state) => state.session?.email.split('@')[1] ?? '');
  return (
    <StateView
      icon={BuildingsIcon}
      title={t('account.organisation.emptyTitle')}
      message={t('account.organisation.emptyMessage', { domain })}
      action={{
        variant: 'tonal',
        label: t('account.organisation.emptyAction'),
        onPress: () => router.dismissTo('/account'),
      }}
    />
  );
}

export function OrganisationScreen() {
  const { t } = useTranslation();
  const query = useQuery(membershipOptions);
  const title = t('account.organisation.title');
  return (
    <QueryGate query={query} title={title} skeleton={skeleton}>
      {({ organisation }) => (
        <DataScreen title={title} cachedAt={query.dataUpdatedAt}>
          {organisation ? <OrganisationDetails {...organisation} /> : <NoOrganisation />}
        </DataScreen>
      )}
    </QueryGate>
  );
}
