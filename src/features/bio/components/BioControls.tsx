import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, type Profile } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, ButtonRow, Notice, useAnnouncement } from '@/ui';
import { measureBio } from '../editor/measureBio';
import { hasConflict, hasUnconfirmedSave, hasUnsavedText } from '../editor/reducer';
import { confirmSavedBio, saveBioDraft } from '../editor/saveBioDraft';
import { dispatchToBioEditor, useBioEditorState } from '../editor/store';
import { BioStatusLine } from './BioStatusLine';

/** The status line, the counter and the buttons: in the card, or docked above the keyboard. */
export function BioControls({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = useBioEditorState(profile);
  const { request, replacedDraft } = state;
  const measurement = measureBio(state.text);
  const isChanged = hasUnsavedText(state);
  const isSaving = request.status === 'saving';
  const undoMessage = replacedDraft
    ? t(isChanged ? 'bio.draftReplaced' : 'bio.draftDiscarded')
    : undefined;
  useAnnouncement(undoMessage);

  const isUnconfirmed = hasUnconfirmedSave(state);
  const fetchSavedBio = useEffectEvent(() => void confirmSavedBio(profile));
  useEffect(() => {
    if (isUnconfirmed && isOnline) fetchSavedBio();
  }, [isUnconfirmed, isOnline]);

  const mainButton = hasConflict(state) ? (
    <Button
      isCompact
      label={t('bio.compare')}
      onPress={() => dispatchToBioEditor(profile, { type: 'conflictOpened' })}
    />
  ) : (
    <Button
      isCompact
      label={t(request.status === 'failed' ? 'common.retry' : 'common.save')}
      onPress={() => saveBioDraft(profile)}
      isBusy={isSaving}
      isDisabled={!isSaving && (!isOnline || measurement.violation !== null)}
    />
  );

  return (
    <>
      <BioStatusLine profile={profile} state={state} measurement={measurement} />
      {request.status === 'failed' && (
        <Notice tone="error" message={describeError(request.error)} />
      )}
      {undoMessage && (
        <Notice
          icon={ArrowCounterClockwiseIcon}
          message={undoMessage}
          action={{
            label: t('bio.undo'),
            onPress: () => dispatchToBioEditor(profile, { type: 'replacementUndone' }),
          }}
        />
      )}
      {(isChanged || isUnconfirmed || request.status !== 'idle') && (
        <ButtonRow>
          <Button
            isCompact
            variant="tonal"
            label={t('bio.discard')}
            onPress={() => dispatchToBioEditor(profile, { type: 'draftDiscarded' })}
            isDisabled={isSaving || isUnconfirmed}
          />
          {mainButton}
        </ButtonRow>
      )}
    </>
  );
}
