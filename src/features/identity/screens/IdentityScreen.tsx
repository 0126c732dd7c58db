import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteLogo, textRules, uploadLogo, type Profile } from '@/api';
import { patchCachedProfile, useProfileQuery, useUpdateProfile } from '@/api/profileCache';
import { FormImageField, IMAGE_FIELD_SIZE, ImageFieldSkeleton } from '@/components/FormImageField';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { ProfileLogo } from '@/components/ProfileLogo';
import { QueryGate } from '@/components/QueryGate';
import { useImageField } from '@/components/useImageField';
import { pickChangedValues } from '@/lib/forms';
import { normalizeText } from '@/lib/text';
import { Card, Notice, SkeletonFields } from '@/ui';

function IdentityForm({ profile, cachedAt }: { profile: Profile; cachedAt: number }) {
  const { t } = useTranslation();
  const isPublishing = useLocalSearchParams().intent === 'publish';
  const update = useUpdateProfile(profile.id);
  const form = useForm({
    defaultValues: {
      logoUrl: profile.logoUrl,
      displayName: profile.displayName,
      tagline: profile.tagline,
    },
  });
  const logoField = useImageField(form, 'logoUrl');
  const [hasSavedLogo, setHasSavedLogo] = useState(false);
  const isCurrentLogoSaved = hasSavedLogo && !logoField.isChanged;
  const publishLabel = isPublishing ? t('identity.saveAndPublish') : undefined;

  function validateDisplayName(displayName: string) {
    const isRequired = isPublishing || profile.status === 'live';
    const isEmpty = normalizeText(displayName, textRules.displayName) === '';
    return isRequired && isEmpty ? t('identity.displayNameRequired') : undefined;
  }

  // The logo goes first: if its upload fails, the profile is still unchanged.
  async function saveIdentity() {
    const path = { id: profile.id };
    const logoResponse = await logoField.saveChange({
      upload: (options) => uploadLogo({ path, ...options }),
      remove: () => deleteLogo({ path }),
    });
    if (logoResponse) {
      setHasSavedLogo(true);
      await patchCachedProfile(profile.id, { logoUrl: logoResponse.data.logoUrl });
    }
    const { displayName, tagline } = pickChangedValues(form);
    if (displayName === undefined && tagline === undefined && !isPublishing) return;
    await update.mutateAsync({ displayName, tagline, status: isPublishing ? 'live' : undefined });
  }

  return (
    <FormScreen
      title={t('identity.title')}
      form={form}
      cachedAt={cachedAt}
      onSave={saveIdentity}
      saveLabel={logoField.hasUploadFailed ? t('common.retry') : publishLabel}
      failureTitle={isCurrentLogoSaved ? t('identity.onlyLogoSaved') : undefined}
      cancelLabel={hasSavedLogo ? t('common.close') : undefined}
      savedMessage={isPublishing ? t('profiles.dashboard.publishedToast') : undefined}
    >
      {isPublishing && <Notice message={t('identity.publishNotice')} />}
      <Card>
        <FormImageField
          field={logoField}
          label={t('identity.logo')}
          hint={t('identity.logoHint')}
          placeholder={
            <ProfileLogo profile={{ ...profile, logoUrl: null }} size={IMAGE_FIELD_SIZE} />
          }
        />
      </Card>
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
          isWrapping
          returnKeyType="done"
        />
      </Card>
    </FormScreen>
  );
}

const skeleton = (
  <>
    <Card>
      <ImageFieldSkeleton />
    </Card>
    <SkeletonFields />
  </>
);

export function IdentityScreen() {
  const { t } = useTranslation();
  const query = useProfileQuery();
  return (
    <QueryGate query={query} title={t('identity.title')} skeleton={skeleton}>
      {(profile) => <IdentityForm profile={profile} cachedAt={query.dataUpdatedAt} />}
    </QueryGate>
  );
}
