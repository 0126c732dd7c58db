import { useQuery } from '@tanstack/react-query';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useTranslation } from 'react-i18next';
import { listSessionsOptions, type Session } from '@/api';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { ListGroup, SectionTitle, SkeletonBlock, SkeletonRows, StateView } from '@/ui';
import { Footnote } from '../components/Footnote';
import { SessionRow } from '../components/SessionRow';

const skeleton = (
  <>
    <SkeletonBlock width="30%" height={22} />
    <SkeletonRows rowCount={1} />
    <SkeletonBlock width="55%" height={22} />
    <SkeletonRows rowCount={2} />
  </>
);

function SessionList({ sessions }: { sessions: Session[] }) {
  return (
    <ListGroup>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </ListGroup>
  );
}

function OtherSessions({ sessions }: { sessions: Session[] }) {
  const { t } = useTranslation();
  if (sessions.length === 0) {
    return (
      <StateView
        icon={ShieldCheckIcon}
        title={t('account.devices.noOthersTitle')}
        message={t('account.devices.noOthersMessage')}
      />
    );
  }
  return (
    <>
      <SectionTitle>{t('account.devices.others')}</SectionTitle>
      <Footnote>{t('account.devices.hint')}</Footnote>
      <SessionList sessions={sessions} />
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  // Users open this screen to look for a sign-in that may be seconds old.
  const query = useQuery({ ...listSessionsOptions(), staleTime: 0 });
  const title = t('account.devices.title');
  return (
    <QueryGate query={query} title={title} skeleton={skeleton}>
      {(sessions) => (
        <DataScreen title={title} cachedAt={query.dataUpdatedAt}>
          <SectionTitle>{t('account.devices.thisDevice')}</SectionTitle>
          <SessionList sessions={sessions.filter((session) => session.current)} />
          <OtherSessions sessions={sessions.filter((session) => !session.current)} />
        </DataScreen>
      )}
    </QueryGate>
  );
}
