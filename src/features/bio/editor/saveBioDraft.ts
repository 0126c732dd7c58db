import { AccessibilityInfo } from 'react-native';
import {
  getProblem,
  listBioRevisionsOptions,
  saveBio,
  type BioRevision,
  type Profile,
} from '@/api';
import { patchCachedProfile } from '@/api/profileCache';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { playLightHaptic } from '@/ui';
import { normalizeBio } from './measureBio';
import { hasConflict, type SavedBio } from './reducer';
import { dispatchToBioEditor, getBioEditorState } from './store';

async function cacheSavedBio(profileId: string, { bio, bioVersion }: SavedBio): Promise<void> {
  await patchCachedProfile(profileId, { bio, bioVersion });
  void queryClient.invalidateQueries(listBioRevisionsOptions({ path: { id: profileId } }));
}

async function handleConflict(profile: Profile, sentText: string, revision: BioRevision) {
  dispatchToBioEditor(profile, { type: 'saveConflicted', saved: revision });
  const state = getBioEditorState(profile);
  // The newer version was this device's own earlier save, whose response was lost.
  const retry = hasConflict(state) ? undefined : sendBio(profile, sentText, state.baseVersion);
  await Promise.all([cacheSavedBio(profile.id, revision), retry]);
}

async function sendBio(profile: Profile, sentText: string, baseVersion: number): Promise<void> {
  dispatchToBioEditor(profile, { type: 'saveStarted', sentText, baseVersion });
  try {
    const { data } = await saveBio({
      path: { id: profile.id },
      body: { bio: sentText, baseVersion },
    });
    dispatchToBioEditor(profile, { type: 'saveSucceeded', sentText, saved: data });
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(i18n.t('bio.savedAnnouncement'));
    await cacheSavedBio(profile.id, data);
  } catch (error) {
    const revision = getProblem(error)?.currentRevision;
    if (revision && revision.bioVersion > baseVersion)
      await handleConflict(profile, sentText, revision);
    else dispatchToBioEditor(profile, { type: 'saveFailed', error });
  }
}

/**
 * Sends the editor's text on top of the newest version that the user has been shown. Call it only
 * on a tap, and in a conflict only from the sheet.
 */
export async function saveBioDraft(profile: Profile): Promise<void> {
  const { text, baseVersion, saved, request } = getBioEditorState(profile);
  if (request.status === 'saving') return;
  await sendBio(profile, normalizeBio(text), Math.max(baseVersion, saved.bioVersion));
}
