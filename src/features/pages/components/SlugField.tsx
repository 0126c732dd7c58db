import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits, type Page } from '@/api';
import { FormTextField } from '@/components/FormTextField';
import { removeUrlScheme } from '@/lib/profiles';
import { Notice, Text } from '@/ui';
import { convertToSlug } from '../slug';

export type PageFormValues = Pick<Page, 'title' | 'slug' | 'body'>;

interface SlugFieldProps {
  form: UseFormReturn<PageFormValues>;
  profileUrl: string;
  takenSlugs: string[];
  onChangeText: (text: string) => void;
}

/** Keeps the text as typed; the hint shows the URL that it converts to. */
export function SlugField({ form, profileUrl, takenSlugs, onChangeText }: SlugFieldProps) {
  const { t } = useTranslation();
  const currentSlug = convertToSlug(useWatch({ control: form.control, name: 'slug' }));
  const savedSlug = form.formState.defaultValues?.slug;

  function validateSlug(text: string) {
    const slug = convertToSlug(text);
    const excessLength = slug.length - limits.slugMaxLength;
    if (slug === '') return t('pages.slugInvalid');
    if (excessLength > 0) return t('common.shortenBy', { count: excessLength });
    return takenSlugs.includes(slug) ? t('pages.slugTaken') : undefined;
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="slug"
        validate={validateSlug}
        label={t('pages.slug')}
        placeholder={t(savedSlug ? 'pages.slugExample' : 'pages.slugPlaceholder')}
        hint={`${removeUrlScheme(profileUrl)}/${currentSlug || '…'}`}
        leading={
          <Text color="textMuted" aria-hidden>
            /
          </Text>
        }
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      {!!savedSlug && currentSlug !== savedSlug && (
        <Notice tone="warning" message={t('pages.slugChanged')} />
      )}
    </>
  );
}
