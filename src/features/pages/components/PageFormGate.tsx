import type { ReactNode } from 'react';
import type { Profile } from '@/api';
import { useProfileQuery } from '@/api/profileCache';
import { QueryGate } from '@/components/QueryGate';
import { useProfileId } from '@/lib/navigation';
import { Card, SkeletonField } from '@/ui';
import { pageList } from '../api/pageList';

interface PageFormGateProps {
  title: string;
  children: (profile: Profile) => ReactNode;
}

const skeleton = (
  <>
    <Card>
      <SkeletonField />
      <SkeletonField />
    </Card>
    <Card>
      <SkeletonField isMultiline />
    </Card>
  </>
);

/** `QueryGate` for the current route's profile and its pages, whose slugs the form must avoid. */
export function PageFormGate({ title, children }: PageFormGateProps) {
  const profileQuery = useProfileQuery();
  const { query: pagesQuery } = pageList.useEntries(useProfileId());
  return (
    <QueryGate query={pagesQuery} title={title} skeleton={skeleton}>
      {() => (
        <QueryGate query={profileQuery} title={title} skeleton={skeleton}>
          {children}
        </QueryGate>
      )}
    </QueryGate>
  );
}
