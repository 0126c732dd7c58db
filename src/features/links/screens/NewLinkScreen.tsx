import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfileQuery } from '@/api/profileCache';
import { FormScreen } from '@/components/FormScreen';
import { QueryGate } from '@/components/QueryGate';
import { linkList } from '../api/linkList';
import { LinkFields, LinkFieldsSkeleton } from '../components/LinkFields';
import { getLinkFormValues } from '../formValues';
import { addUrlScheme } from '../url';

function NewLinkForm({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const form = useForm({ defaultValues: getLinkFormValues() });
  return (
    <FormScreen
      title={t('links.newTitle')}
      form={form}
      savedMessage={t('links.added')}
      onSave={(values) =>
        linkList.createEntry(profileId, { ...values, id, url: addUrlScheme(values.url) })
      }
    >
      <LinkFields form={form} isNewLink />
    </FormScreen>
  );
}

export function NewLinkScreen() {
  const { t } = useTranslation();
  return (
    <QueryGate
      query={useProfileQuery()}
      title={t('links.newTitle')}
      skeleton={<LinkFieldsSkeleton />}
    >
      {(profile) => <NewLinkForm profileId={profile.id} />}
    </QueryGate>
  );
}
