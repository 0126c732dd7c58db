import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits, textRules } from '@/api';
import { FormTextField } from '@/components/FormTextField';
import { Card, SkeletonFields, SkeletonRows, ToggleRow } from '@/ui';
import type { LinkFormValues } from '../formValues';
import { findUrlInputViolation } from '../url';
import { ScheduleCard } from './ScheduleCard';

interface LinkFieldsProps {
  form: UseFormReturn<LinkFormValues>;
  isNewLink?: boolean;
}

export function LinkFields({ form, isNewLink = false }: LinkFieldsProps) {
  const { t } = useTranslation();

  function validateUrl(input: string) {
    const violation = findUrlInputViolation(input);
    if (!violation) return undefined;
    return t(`links.urlErrors.${violation}`, { limit: limits.linkUrlMaxLength });
  }

  return (
    <>
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          rule={textRules.linkTitle}
          label={t('links.title')}
          placeholder={t('links.titlePlaceholder')}
          isWrapping
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('url')}
        />
        <FormTextField
          control={form.control}
          name="url"
          validate={validateUrl}
          label={t('links.url')}
          placeholder={t('links.urlPlaceholder')}
          inputMode="url"
          textContentType="URL"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card isFlush>
        <Controller
          control={form.control}
          name="starred"
          render={({ field }) => (
            <ToggleRow
              icon={StarIcon}
              title={t('links.starred')}
              subtitle={t('links.starredHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <ScheduleCard form={form} isNewLink={isNewLink} />
    </>
  );
}

export function LinkFieldsSkeleton() {
  return (
    <>
      <SkeletonFields />
      <SkeletonRows rowCount={1} />
      <SkeletonFields />
    </>
  );
}
