import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Link } from '@/api';
import { DeleteEntryButton } from '@/components/DeleteEntryButton';
import { EntryGate } from '@/components/EntryGate';
import { FormScreen } from '@/components/FormScreen';
import { pickChangedValues } from '@/lib/forms';
import { linkList } from '../api/linkList';
import { LinkFields, LinkFieldsSkeleton } from '../components/LinkFields';
import { getLinkFormValues } from '../formValues';
import { addUrlScheme } from '../url';

function EditLinkForm({ link, cachedAt }: { link: Link; cachedAt: number }) {
  const { t } = useTranslation();
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({ defaultValues: getLinkFormValues(link) });

  function saveLink() {
    const changes = pickChangedValues(form);
    return linkList.updateEntry(link, {
      ...changes,
      url: changes.url && addUrlScheme(changes.url),
    });
  }

  return (
    <FormScreen
      title={t('links.editTitle')}
      form={form}
      cachedAt={cachedAt}
      shouldClose={isDeleted}
      onSave={saveLink}
      actions={
        <DeleteEntryButton
          label={t('links.delete')}
          name={link.title}
          message={t('links.deleteMessage')}
          onDelete={() => linkList.deleteEntry(link)}
          onDeleted={() => setIsDeleted(true)}
        />
      }
    >
      <LinkFields form={form} />
    </FormScreen>
  );
}

export function EditLinkScreen() {
  const { t } = useTranslation();
  const { profileId, linkId } = useLocalSearchParams<{ profileId: string; linkId: string }>();
  const query = linkList.useEntryQuery(profileId, linkId);
  return (
    <EntryGate
      key={linkId}
      query={query}
      title={t('links.editTitle')}
      skeleton={<LinkFieldsSkeleton />}
    >
      {(link) => <EditLinkForm link={link} cachedAt={query.dataUpdatedAt} />}
    </EntryGate>
  );
}
