import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits, type Link } from '@/api';
import { AddEntryButton } from '@/components/AddEntryButton';
import { navigateToProfile, useProfileId } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, IconButton, playLightHaptic } from '@/ui';
import { SortableList } from '@/ui/SortableList';
import { linkList } from '../api/linkList';
import { getLinkSubtitle, getStatusBadge } from '../describeLink';
import { useScheduleClock } from '../hooks/useScheduleClock';
import { getLinkStatus } from '../status';
import { EmptyLinksCard } from './EmptyLinksCard';
import { LinksPlaceholder } from './LinksPlaceholder';
import { SectionHeader } from './SectionHeader';

function StarButton({ link }: { link: Link }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon={StarIcon}
      label={t(link.starred ? 'links.unstar' : 'links.star', { title: link.title })}
      color={link.starred ? 'primaryText' : 'textMuted'}
      isFilled={link.starred}
      isDisabled={!isOnline}
      isPlain
      onPress={() => {
        playLightHaptic();
        void linkList.updateOptimistically(link, { starred: !link.starred });
      }}
    />
  );
}

function buildRowContent(link: Link, nowMs: number) {
  const status = getLinkStatus(link, nowMs);
  return {
    title: link.title,
    subtitle: getLinkSubtitle(link, status),
    badge: getStatusBadge(status),
    action: <StarButton link={link} />,
    onPress: () => navigateToProfile(link.profileId, `links/${link.id}`),
  };
}

interface LinkGroupProps {
  title: string;
  action?: ReactNode;
  links: Link[];
  onReorder: (orderedIds: string[]) => void;
}

function LinkGroup({ title, action, links, onReorder }: LinkGroupProps) {
  const nowMs = useScheduleClock(links);
  const getRowContent = useCallback((link: Link) => buildRowContent(link, nowMs), [nowMs]);
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} action={action} />
      <SortableList entries={links} getRowContent={getRowContent} onReorder={onReorder} />
    </>
  );
}

const getIds = (links: Link[]) => links.map(({ id }) => id);

/** The links of the current route's profile, for the content of a scrolling `Screen`. */
export function LinkGroups() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const isOnline = useIsOnline();
  const { query, entries: links } = linkList.useEntries(profileId);
  const openNewLink = () => navigateToProfile(profileId, 'links/new');
  if (!query.data) return <LinksPlaceholder query={query} />;

  const addButton = (
    <Button
      variant="tonal"
      isCompact
      icon={PlusIcon}
      label={t('links.addShort')}
      onPress={openNewLink}
      isDisabled={!isOnline || links.length >= limits.linksPerProfile}
    />
  );
  if (links.length === 0) {
    return (
      <>
        <SectionHeader title={t('links.heading')} action={addButton} />
        <EmptyLinksCard />
      </>
    );
  }

  const starredLinks = links.filter((link) => link.starred);
  const otherLinks = links.filter((link) => !link.starred);
  const saveOrder = (starredIds: string[], otherIds: string[]) =>
    linkList.reorderOptimistically(profileId, [...starredIds, ...otherIds]);
  return (
    <>
      <LinkGroup
        title={t('links.starredGroup')}
        action={addButton}
        links={starredLinks}
        onReorder={(starredIds) => saveOrder(starredIds, getIds(otherLinks))}
      />
      <LinkGroup
        title={t(starredLinks.length > 0 ? 'links.otherGroup' : 'links.heading')}
        action={starredLinks.length === 0 && addButton}
        links={otherLinks}
        onReorder={(otherIds) => saveOrder(getIds(starredLinks), otherIds)}
      />
      <AddEntryButton
        variant="tonal"
        label={t('links.add')}
        listName="links"
        entryCount={links.length}
        limit={limits.linksPerProfile}
        onPress={openNewLink}
      />
    </>
  );
}
