import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { checkHandleQueryKey, describeError, getErrorCode, type ProfileType } from '@/api';
import { confirmLeaving } from '@/components/confirmLeaving';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, Notice, playLightHaptic, Screen, showToast } from '@/ui';
import { useCreateProfile } from '../api/mutations';
import { CategoryStep } from '../components/CategoryStep';
import { HandleStep } from '../components/HandleStep';
import { TypeStep } from '../components/TypeStep';
import { WizardProgress } from '../components/WizardProgress';
import { parseHandle } from '../handle';
import { useHandleAvailability } from '../hooks/useHandleAvailability';

const steps = ['handle', 'type', 'category'] as const;

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  // One id for all attempts, so a retry after a timeout creates no duplicate.
  const [id] = useState(randomUUID);
  const [stepIndex, setStepIndex] = useState(0);
  const [handleInput, setHandleInput] = useState('');
  const [type, setType] = useState<ProfileType>();
  const [categoryId, setCategoryId] = useState<string>();
  const handle = parseHandle(handleInput);
  const handleCheck = useHandleAvailability(handle);
  const creation = useCreateProfile();

  // Back by button, swipe or Android back returns to the previous step first.
  usePreventRemove(handle !== '' && !creation.isSuccess, async ({ data }) => {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else if (await confirmLeaving()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!creation.isSuccess) return;
    playLightHaptic();
    router.replace(`/profiles/${id}`);
  }, [creation.isSuccess, id]);

  function returnToTakenHandle(error: unknown) {
    if (getErrorCode(error) !== 'handle_taken') return;
    creation.reset();
    setStepIndex(0);
    showToast(describeError(error), 'error');
    void queryClient.resetQueries({ queryKey: checkHandleQueryKey({ path: { handle } }) });
  }

  function continueWizard() {
    if (step !== 'category' || !type || !categoryId) return setStepIndex(stepIndex + 1);
    return creation.mutateAsync({ id, handle, type, categoryId }).catch(returnToTakenHandle);
  }

  const step = steps[stepIndex] ?? 'handle';
  const canContinue = {
    handle: handleCheck.availability?.available,
    type: !!type,
    category: !!categoryId && isOnline,
  }[step];
  // On a small phone, the progress and Finish would leave no room for the search results.
  const isSearching = useKeyboardState(({ isVisible }) => isVisible) && step === 'category';

  return (
    <Screen
      title={t('profiles.wizard.title')}
      banner={<OfflineBanner />}
      isScrollable={step !== 'category'}
      footer={
        !isSearching && (
          <>
            {creation.isError && <Notice tone="error" message={describeError(creation.error)} />}
            <Button
              label={t(step === 'category' ? 'profiles.wizard.finish' : 'profiles.wizard.next')}
              onPress={continueWizard}
              isBusy={creation.isPending || creation.isSuccess}
              isDisabled={!canContinue}
            />
          </>
        )
      }
    >
      {!isSearching && (
        <WizardProgress
          stepIndex={stepIndex}
          stepCount={steps.length}
          title={t(`profiles.wizard.${step}Title`)}
        />
      )}
      {step === 'handle' && (
        <HandleStep
          handleInput={handleInput}
          onChange={setHandleInput}
          onSubmit={canContinue ? continueWizard : undefined}
          handleCheck={handleCheck}
        />
      )}
      {step === 'type' && <TypeStep selectedType={type} onSelect={setType} />}
      {step === 'category' && <CategoryStep categoryId={categoryId} onSelect={setCategoryId} />}
    </Screen>
  );
}
