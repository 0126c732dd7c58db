import { randomUUID } from 'expo-crypto';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFeatureRequest, textRules, type FeatureRequestCategory } from '@/api';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { navigateBack } from '@/lib/navigation';
import { normalizeText } from '@/lib/text';
import { Card, Screen, StateView, useAnnouncement } from '@/ui';
import { CategoryField } from '../components/CategoryField';

function FeatureRequestForm({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation();
  // Constant across attempts, so that a retry after a timeout creates no duplicate.
  const [id] = useState(() => randomUUID());
  const form = useForm({
    defaultValues: { title: '', details: '', category: 'other' as FeatureRequestCategory },
  });
  const { field: categoryField } = useController({ control: form.control, name: 'category' });

  function validateTitle(title: string) {
    const isEmpty = normalizeText(title, textRules.featureRequestTitle) === '';
    return isEmpty ? t('account.featureRequest.titleRequired') : undefined;
  }

  return (
    <FormScreen
      title={t('account.featureRequest.title')}
      form={form}
      onSave={(values) => createFeatureRequest({ body: { id, ...values } })}
      onSaved={onSent}
      saveLabel={t('account.featureRequest.send')}
      failureTitle={t('account.featureRequest.notSent')}
      savedMessage={null}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          rule={textRules.featureRequestTitle}
          validate={validateTitle}
          label={t('account.featureRequest.titleLabel')}
          placeholder={t('account.featureRequest.titlePlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('details')}
        />
        <FormTextField
          control={form.control}
          name="details"
          rule={textRules.featureRequestDetails}
          label={t('account.featureRequest.detailsLabel')}
          placeholder={t('account.featureRequest.detailsPlaceholder')}
          maxHeight={220}
        />
        <CategoryField value={categoryField.value} onChange={categoryField.onChange} />
      </Card>
    </FormScreen>
  );
}

export function FeatureRequestScreen() {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent ? t('account.featureRequest.sentTitle') : undefined);
  if (!isSent) return <FeatureRequestForm onSent={() => setIsSent(true)} />;
  return (
    <Screen title={t('account.featureRequest.title')}>
      <StateView
        icon={LightbulbIcon}
        title={t('account.featureRequest.sentTitle')}
        message={t('account.featureRequest.sentMessage')}
        action={{ label: t('common.done'), onPress: navigateBack }}
      />
    </Screen>
  );
}
