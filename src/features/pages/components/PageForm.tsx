import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode, textRules, type Page, type Profile } from '@/api';
import { DeleteEntryButton } from '@/components/DeleteEntryButton';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { pickChangedValues } from '@/lib/forms';
import { Card } from '@/ui';
import { pageList } from '../api/pageList';
import { convertToSlug, suggestSlug } from '../slug';
import { SlugField, type PageFormValues } from './SlugField';

const BODY_MAX_HEIGHT = 320;

/** Edits `page`, or creates a page when it is absent. */
export function PageForm({ profile, page }: { profile: Profile; page?: Page }) {
  const { t } = useTranslation();
  const [id] = useState(() => page?.id ?? randomUUID());
  const [isDeleted, setIsDeleted] = useState(false);
  // The address of a saved page may have been shared, so only the user changes it.
  const [isSlugAutomatic, setIsSlugAutomatic] = useState(!page);
  const { query, entries } = pageList.useEntries(profile.id);
  const takenSlugs = entries.filter((entry) => entry.id !== id).map(({ slug }) => slug);
  const form = useForm<PageFormValues>({
    defaultValues: { title: page?.title ?? '', slug: page?.slug ?? '', body: page?.body ?? '' },
  });

  function updateAutomaticSlug(title: string) {
    if (!isSlugAutomatic) return;
    form.setValue('slug', suggestSlug(title, takenSlugs));
    form.clearErrors('slug');
  }

  function sendPage(values: PageFormValues) {
    if (!page)
      return pageList.createEntry(profile.id, { ...values, id, slug: convertToSlug(values.slug) });
    const changes = pickChangedValues(form);
    return pageList.updateEntry(page, {
      ...changes,
      slug: changes.slug && convertToSlug(changes.slug),
    });
  }

  async function savePage(values: PageFormValues) {
    try {
      await sendPage(values);
    } catch (error) {
      if (getErrorCode(error) === 'slug_taken') {
        form.setError('slug', { message: t('pages.slugTaken') }, { shouldFocus: true });
      }
      throw error;
    }
  }

  return (
    <FormScreen
      title={t(page ? 'pages.editTitle' : 'pages.newTitle')}
      form={form}
      cachedAt={page && query.dataUpdatedAt}
      savedMessage={page ? undefined : t('pages.added')}
      shouldClose={isDeleted}
      actions={
        page && (
          <DeleteEntryButton
            label={t('pages.delete')}
            name={page.title}
            message={t('pages.deleteMessage')}
            onDelete={() => pageList.deleteEntry(page)}
            onDeleted={() => setIsDeleted(true)}
          />
        )
      }
      onSave={savePage}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          rule={textRules.pageTitle}
          label={t('pages.title')}
          placeholder={t('pages.titlePlaceholder')}
          onChangeText={updateAutomaticSlug}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <SlugField
          form={form}
          profileUrl={profile.publicUrl}
          takenSlugs={takenSlugs}
          onChangeText={(text) => setIsSlugAutomatic(!page && text === '')}
        />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="body"
          rule={textRules.pageBody}
          label={t('pages.body')}
          placeholder={t('pages.bodyPlaceholder')}
          maxHeight={BODY_MAX_HEIGHT}
        />
      </Card>
    </FormScreen>
  );
}
