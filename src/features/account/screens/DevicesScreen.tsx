import { useQuery } from '@tanstack/react-query';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useTranslation } from 'react-i18next';
import { listSessionsOptions, type Session } from '@/api';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { ListGroup, SectionTitle, SkeletonRows, StateView } from '@/ui';
import { Footnote } from '../components/Footnote';
import { SessionRow } from '../components/SessionRow';

function SessionSection({ title, sessions }: { title: string; sessions: Session[] }) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListGroup>
    </>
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
      <SessionSection title={t('account.devices.others')} sessions={sessions} />
      <Footnote>{t('account.devices.hint')}</Footnote>
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  // Users open this screen to look for a sign-in that may be seconds old.
  const query = useQuery({ ...listSessionsOptions(), staleTime: 0 });
  const title = t('account.devices.title');
  return (
    <QueryGate query={query} title={title} skeleton={<SkeletonRows />}>
      {(sessions) => (
        <DataScreen title={title} cachedAt={query.dataUpdatedAt}>
          <SessionSection
            title={t('account.devices.thisDevice')}
            sessions={sessions.filter((session) => session.current)}
          />
          <OtherSessions sessions={sessions.filter((session) => !session.current)} />
        </DataScreen>
      )}
    </QueryGate>
  );
}
