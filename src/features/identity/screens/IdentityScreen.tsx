import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { textRules, type Profile } from '@/api';
import { useProfileQuery, useUpdateProfile } from '@/api/profileCache';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { QueryGate } from '@/components/QueryGate';
import { pickChangedValues } from '@/lib/forms';
import { normalizeText } from '@/lib/text';
import { Card, Notice, SkeletonFields } from '@/ui';

function IdentityForm({ profile, cachedAt }: { profile: Profile; cachedAt: number }) {
  const { t } = useTranslation();
  const isPublishing = useLocalSearchParams().intent === 'publish';
  const update = useUpdateProfile(profile.id);
  const form = useForm({
    defaultValues: { displayName: profile.displayName, tagline: profile.tagline },
  });

  function validateDisplayName(displayName: string) {
    const isRequired = isPublishing || profile.status === 'live';
    const isEmpty = normalizeText(displayName, textRules.displayName) === '';
    return isRequired && isEmpty ? t('identity.displayNameRequired') : undefined;
  }

  return (
    <FormScreen
      title={t('identity.title')}
      form={form}
      cachedAt={cachedAt}
      onSave={() =>
        update.mutateAsync({
          ...pickChangedValues(form),
          status: isPublishing ? 'live' : undefined,
        })
      }
      saveLabel={isPublishing ? t('identity.saveAndPublish') : undefined}
      savedMessage={isPublishing ? t('profiles.dashboard.publishedToast') : undefined}
    >
      {isPublishing && <Notice message={t('identity.publishNotice')} />}
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          rule={textRules.displayName}
          validate={validateDisplayName}
          label={t('identity.displayName')}
          placeholder={t('identity.displayNamePlaceholder')}
          autoFocus={isPublishing}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('tagline')}
        />
        <FormTextField
          control={form.control}
          name="tagline"
          rule={textRules.tagline}
          label={t('identity.tagline')}
          placeholder={t('identity.taglinePlaceholder')}
          returnKeyType="done"
        />
      </Card>
    </FormScreen>
  );
}

export function IdentityScreen() {
  const { t } = useTranslation();
  const query = useProfileQuery();
  return (
    <QueryGate query={query} title={t('identity.title')} skeleton={<SkeletonFields />}>
      {(profile) => <IdentityForm profile={profile} cachedAt={query.dataUpdatedAt} />}
    </QueryGate>
  );
}
