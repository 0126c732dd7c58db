import { useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getAppearanceOptionsOptions } from '@/api';
import { useProfileQuery, useUpdateProfile } from '@/api/profileCache';
import { FormScreen } from '@/components/FormScreen';
import { ProfilePreview } from '@/components/ProfilePreview';
import { QueryGate } from '@/components/QueryGate';
import { pickChangedValues } from '@/lib/forms';
import { radii } from '@/theme';
import { SkeletonBlock } from '@/ui';
import { AppearanceControls, AppearanceControlsSkeleton } from '../components/AppearanceControls';
import { PreviewLinks, type PreviewLinksProps } from '../components/PreviewLinks';
import { describeAppearance, type Appearance } from '../describeAppearance';

/** In a shorter window, the compact preview would push the controls off screen. */
const COMPACT_PREVIEW_MIN_WINDOW_HEIGHT = 750;

function usePreviewLayout() {
  return useWindowDimensions().height >= COMPACT_PREVIEW_MIN_WINDOW_HEIGHT
    ? ({ size: 'compact', maxLinkCount: 3, skeletonHeight: 320 } as const)
    : ({ size: 'minimal', maxLinkCount: 1, skeletonHeight: 138 } as const);
}

function AppearanceForm(props: Omit<PreviewLinksProps, 'maxLinkCount'> & { cachedAt: number }) {
  const { profile, options, isLinkLive, cachedAt } = props;
  const { t } = useTranslation();
  const { size, maxLinkCount } = usePreviewLayout();
  const update = useUpdateProfile(profile.id);
  const { theme, accent, buttonShape } = profile;
  const form = useForm<Appearance>({ defaultValues: { theme, accent, buttonShape } });
  const previewProfile = { ...profile, ...useWatch({ control: form.control }) };
  const summary = describeAppearance(previewProfile, options);
  return (
    <FormScreen
      title={t('appearance.title')}
      form={form}
      cachedAt={cachedAt}
      onSave={() => update.mutateAsync(pickChangedValues(form))}
    >
      <View accessible role="img" aria-label={t('appearance.previewLabel', { summary })}>
        <ProfilePreview profile={previewProfile} options={options} size={size}>
          <PreviewLinks
            profile={previewProfile}
            options={options}
            isLinkLive={isLinkLive}
            maxLinkCount={maxLinkCount}
          />
        </ProfilePreview>
      </View>
      <AppearanceControls
        options={options}
        appearance={previewProfile}
        onChange={(name, value) => form.setValue(name, value, { shouldDirty: true })}
      />
    </FormScreen>
  );
}

function AppearanceSkeleton() {
  const { skeletonHeight } = usePreviewLayout();
  return (
    <>
      <SkeletonBlock height={skeletonHeight} radius={radii.card} />
      <AppearanceControlsSkeleton />
    </>
  );
}

export function AppearanceScreen({ isLinkLive }: Pick<PreviewLinksProps, 'isLinkLive'>) {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const optionsQuery = useQuery(getAppearanceOptionsOptions());
  const gateProps = { title: t('appearance.title'), skeleton: <AppearanceSkeleton /> };
  return (
    <QueryGate query={profileQuery} {...gateProps}>
      {(profile) => (
        <QueryGate query={optionsQuery} {...gateProps}>
          {(options) => (
            <AppearanceForm
              profile={profile}
              options={options}
              isLinkLive={isLinkLive}
              cachedAt={profileQuery.dataUpdatedAt}
            />
          )}
        </QueryGate>
      )}
    </QueryGate>
  );
}
