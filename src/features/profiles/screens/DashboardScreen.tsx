import type { ComponentType } from 'react';
import type { Profile } from '@/api';
import { useProfileQuery } from '@/api/profileCache';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { radii } from '@/theme';
import { ListGroup, SkeletonBlock, SkeletonRows } from '@/ui';
import { HeroCard } from '../components/HeroCard';
import { ProfileOptionsButton } from '../components/ProfileOptionsButton';

type ProfileComponent = ComponentType<{ profile: Profile }>;

/** The route passes in the parts that belong to other features. */
interface DashboardScreenProps {
  rowGroups: ProfileComponent[][];
  HeaderAction: ProfileComponent;
  HeroAction: ProfileComponent;
}

export function DashboardScreen({ rowGroups, HeaderAction, HeroAction }: DashboardScreenProps) {
  const query = useProfileQuery();
  const skeleton = (
    <>
      <SkeletonBlock height={182} radius={radii.card} />
      {rowGroups.map((rows, groupIndex) => (
        <SkeletonRows key={groupIndex} rowCount={rows.length} />
      ))}
    </>
  );
  return (
    <QueryGate query={query} skeleton={skeleton}>
      {(profile) => (
        <DataScreen
          cachedAt={query.dataUpdatedAt}
          actions={
            <>
              <HeaderAction profile={profile} />
              <ProfileOptionsButton profile={profile} />
            </>
          }
        >
          <HeroCard profile={profile} action={<HeroAction profile={profile} />} />
          {rowGroups.map((rows, groupIndex) => (
            <ListGroup key={groupIndex}>
              {rows.map((Row, rowIndex) => (
                <Row key={rowIndex} profile={profile} />
              ))}
            </ListGroup>
          ))}
        </DataScreen>
      )}
    </QueryGate>
  );
}
