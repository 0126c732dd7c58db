import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listBioRevisionsOptions, textRules, type Profile } from '@/api';
import { formatRecentInstant } from '@/lib/dates';
import { describeTextViolation } from '@/lib/describeTextViolation';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, Notice, Sheet, Text } from '@/ui';
import { measureBio } from '../editor/measureBio';
import { hasConflict, type SavedBio } from '../editor/reducer';
import { saveBioDraft } from '../editor/saveBioDraft';
import { dispatchToBioEditor, useBioEditorState } from '../editor/store';
import { BioVersionCard } from './BioVersionCard';

function SavedVersionCard({ profileId, saved }: { profileId: string; saved: SavedBio }) {
  const { t } = useTranslation();
  const revisions = useQuery({
    ...listBioRevisionsOptions({ path: { id: profileId } }),
    staleTime: 0,
  }).data;
  const revision = revisions?.find(({ bioVersion }) => bioVersion === saved.bioVersion);
  const caption = revision
    ? t('bio.conflict.savedFrom', {
        deviceName: revision.deviceName,
        time: formatRecentInstant(revision.savedAt),
      })
    : t('bio.conflict.savedElsewhere');
  return <BioVersionCard caption={caption} text={saved.bio} />;
}

function ConflictButtons({ profile, text }: { profile: Profile; text: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const disabledReason = isOnline
    ? describeTextViolation(measureBio(text), textRules.bio)
    : t('common.offline');
  return (
    <>
      {disabledReason && <Notice tone="warning" message={disabledReason} />}
      <Button
        label={t('bio.conflict.saveDraft')}
        onPress={() => saveBioDraft(profile)}
        isDisabled={!!disabledReason}
      />
      <Button
        variant="tonal"
        label={t('bio.conflict.keepSaved')}
        onPress={() => dispatchToBioEditor(profile, { type: 'draftDiscarded' })}
      />
    </>
  );
}

export function BioConflictSheet({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const state = useBioEditorState(profile);
  const isScreenFocused = useIsFocused();
  if (!hasConflict(state)) return null;
  return (
    <Sheet
      isOpen={isScreenFocused && !state.isConflictDismissed}
      title={t('bio.conflict.title')}
      onClose={() => dispatchToBioEditor(profile, { type: 'conflictDismissed' })}
      footer={<ConflictButtons profile={profile} text={state.text} />}
    >
      <Text variant="secondary" color="textMuted">
        {t('bio.conflict.message')}
      </Text>
      <SavedVersionCard profileId={profile.id} saved={state.saved} />
      <BioVersionCard caption={t('bio.conflict.yourDraft')} text={state.text} />
    </Sheet>
  );
}
