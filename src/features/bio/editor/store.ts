// The state lives outside React, so a save that is in flight completes after the screen closes.
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Profile } from '@/api';
import { storeBioDraft, useBioDraftStore } from '@/store/bioDrafts';
import { subscribeToSessionEnd, useSessionStore } from '@/store/session';
import {
  createBioEditorState,
  reduceBioEditor,
  selectDraft,
  type BioEditorAction,
  type BioEditorState,
} from './reducer';

const useEditorsByProfileId = create<Record<string, BioEditorState | undefined>>(() => ({}));

subscribeToSessionEnd(() => useEditorsByProfileId.setState({}, true));

function deriveState(profile: Profile, storedState: BioEditorState | undefined): BioEditorState {
  return storedState
    ? reduceBioEditor(storedState, { type: 'savedBioReceived', saved: profile })
    : createBioEditorState(profile, useBioDraftStore.getState().draftsByProfileId[profile.id]);
}

export function getBioEditorState(profile: Profile): BioEditorState {
  return deriveState(profile, useEditorsByProfileId.getState()[profile.id]);
}

export function dispatchToBioEditor(profile: Profile, action: BioEditorAction): void {
  // A response can arrive after Log out.
  if (useSessionStore.getState().session?.accountId !== profile.ownerId) return;
  const state = reduceBioEditor(getBioEditorState(profile), action);
  useEditorsByProfileId.setState({ [profile.id]: state });
  storeBioDraft(profile.id, selectDraft(state));
}

export function useBioEditorState(profile: Profile): BioEditorState {
  const storedState = useEditorsByProfileId((editors) => editors[profile.id]);
  useEffect(
    () => dispatchToBioEditor(profile, { type: 'savedBioReceived', saved: profile }),
    [profile],
  );
  return deriveState(profile, storedState);
}
