import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useTranslation } from 'react-i18next';
import { listProfilesOptions } from '@/api';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { useIsOnline } from '@/lib/useIsOnline';
import { StateView } from '@/ui';
import { ProfileCard, ProfileCardSkeleton } from '../components/ProfileCard';

const skeleton = [0, 1].map((index) => <ProfileCardSkeleton key={index} />);

export function ProfileListScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useQuery(listProfilesOptions());
  const title = t('profiles.title');
  return (
    <QueryGate query={query} title={title} isTab skeleton={skeleton}>
      {(profiles) => (
        <DataScreen title={title} isTab cachedAt={query.dataUpdatedAt}>
          {profiles.map((profile) => (
            <ProfileCard key={profile.id} profile={profile} />
          ))}
          {profiles.length === 0 && (
            <StateView
              icon={SparkleIcon}
              title={t('profiles.emptyTitle')}
              message={t('profiles.emptyMessage')}
              action={{
                label: t('profiles.create'),
                onPress: () => router.navigate('/profiles/new'),
                isDisabled: !isOnline,
              }}
            />
          )}
        </DataScreen>
      )}
    </QueryGate>
  );
}
