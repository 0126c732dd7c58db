import { AccessibilityInfo } from 'react-native';
import { getProblem, getProfile, listBioRevisionsOptions, saveBio, type Profile } from '@/api';
import { patchCachedProfile, updateCachedProfiles } from '@/api/profileCache';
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

async function handleConflict(profile: Profile, sentText: string, { bio, bioVersion }: SavedBio) {
  // The server's version replaces the cached one even when it is lower, as after a database restore.
  const currentProfile = { ...profile, bio, bioVersion };
  await updateCachedProfiles((profiles) =>
    profiles.map((other) => (other.id === profile.id ? { ...other, bio, bioVersion } : other)),
  );
  dispatchToBioEditor(currentProfile, { type: 'saveConflicted', saved: { bio, bioVersion } });
  const state = getBioEditorState(currentProfile);
  // The newer version was this device's own earlier save, whose response was lost.
  if (!hasConflict(state)) await sendBio(currentProfile, sentText, state.baseVersion);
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
    if (revision) await handleConflict(profile, sentText, revision);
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

/** Asks whether a save without a response was applied. On failure the save stays unconfirmed. */
export async function confirmSavedBio(profile: Profile): Promise<void> {
  const response = await getProfile({ path: { id: profile.id } }).catch(() => undefined);
  if (!response) return;
  dispatchToBioEditor(profile, { type: 'savedBioConfirmed', saved: response.data });
  await cacheSavedBio(profile.id, response.data);
}
