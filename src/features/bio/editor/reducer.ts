import type { BioDraft } from '@/store/bioDrafts';
import { normalizeBio } from './measureBio';

export interface SavedBio {
  bio: string;
  bioVersion: number;
}

export interface BioEditorState extends BioDraft {
  /** The newest version that this device has seen. */
  saved: SavedBio;
  request: { status: 'idle' } | { status: 'saving' } | { status: 'failed'; error: unknown };
  /** What Undo brings back, until the next keystroke. */
  replacedDraft: BioDraft | null;
  isConflictDismissed: boolean;
}

export type BioEditorAction =
  | { type: 'textTyped'; text: string }
  | { type: 'draftReplaced'; text: string }
  | { type: 'draftDiscarded' }
  | { type: 'replacementUndone' }
  | { type: 'savedBioReceived'; saved: SavedBio }
  | { type: 'savedBioConfirmed'; saved: SavedBio }
  | { type: 'saveStarted'; sentText: string; baseVersion: number }
  | { type: 'saveSucceeded'; sentText: string; saved: SavedBio }
  | { type: 'saveConflicted'; saved: SavedBio }
  | { type: 'saveFailed'; error: unknown }
  | { type: 'conflictDismissed' }
  | { type: 'conflictOpened' };

const IDLE = { status: 'idle' } as const;

/** After a restart the cached profile can be older than the draft, and then says nothing about it. */
export function hasUnsavedText(state: BioEditorState): boolean {
  return state.baseVersion > state.saved.bioVersion || normalizeBio(state.text) !== state.saved.bio;
}

/** The editor shows the saved bio, but a save without a response may have replaced it. */
export function hasUnconfirmedSave(state: BioEditorState): boolean {
  const isOtherText = (text: string) => text !== state.saved.bio;
  return (
    state.request.status === 'idle' &&
    !hasUnsavedText(state) &&
    state.unconfirmedTexts.some(isOtherText)
  );
}

export function hasConflict(state: BioEditorState): boolean {
  return state.baseVersion < state.saved.bioVersion && state.request.status !== 'saving';
}

/** What must survive a restart. While a sent text is unconfirmed, even the old bio is a draft. */
export function selectDraft(state: BioEditorState): BioDraft | undefined {
  const { text, baseVersion, unconfirmedTexts } = state;
  const isNeeded = hasUnsavedText(state) || unconfirmedTexts.length > 0;
  return isNeeded ? { text, baseVersion, unconfirmedTexts } : undefined;
}

/** Puts `text` on top of the saved version. */
function rebaseText(state: BioEditorState, text: string): BioEditorState {
  return { ...state, text, baseVersion: state.saved.bioVersion };
}

/** This device saved the saved version, so the draft that Undo holds moves on top of it too. */
function rebaseOnOwnSave(state: BioEditorState): BioEditorState {
  const newState = rebaseText(state, state.text);
  if (state.replacedDraft?.baseVersion !== state.baseVersion) return newState;
  return {
    ...newState,
    replacedDraft: { ...state.replacedDraft, baseVersion: newState.baseVersion },
  };
}

/** A newer version is no conflict when it equals the draft, or when this device saved it. */
function resolveFalseConflict(state: BioEditorState): BioEditorState {
  const { saved, text, baseVersion, unconfirmedTexts } = state;
  if (baseVersion >= saved.bioVersion) return state;
  if (unconfirmedTexts.includes(saved.bio)) return rebaseOnOwnSave(state);
  return normalizeBio(text) === saved.bio ? rebaseText(state, text) : state;
}

function receiveSavedBio(state: BioEditorState, { bio, bioVersion }: SavedBio): BioEditorState {
  if (bioVersion <= state.saved.bioVersion) return state;
  const newState = { ...state, saved: { bio, bioVersion }, isConflictDismissed: false };
  if (!selectDraft(state)) return rebaseText(newState, bio);
  if (state.request.status === 'saving' || bioVersion <= state.baseVersion) return newState;
  // The base version is outdated, so no request that was sent on it can still be saved.
  return { ...resolveFalseConflict(newState), unconfirmedTexts: [], request: IDLE };
}

function completeSave(state: BioEditorState, sentText: string, saved: SavedBio): BioEditorState {
  const newState = { ...receiveSavedBio(state, saved), request: IDLE, unconfirmedTexts: [] };
  // A different text means that another device has already saved on top of `sentText`.
  return newState.saved.bio === sentText
    ? rebaseOnOwnSave(newState)
    : resolveFalseConflict(newState);
}

function rejectSave(state: BioEditorState, saved: SavedBio): BioEditorState {
  // A database that was restored from a backup is behind the draft; the user then decides too.
  const newState =
    saved.bioVersion < state.baseVersion
      ? { ...state, saved, baseVersion: saved.bioVersion - 1 }
      : resolveFalseConflict(receiveSavedBio(state, saved));
  return { ...newState, unconfirmedTexts: [], request: IDLE, isConflictDismissed: false };
}

function replaceDraft(state: BioEditorState, text: string): BioEditorState {
  // Without a keystroke since the last replacement, the earlier draft is the one that was typed.
  const replacedDraft = state.replacedDraft ?? selectDraft(state) ?? null;
  const newState = { ...state, text, replacedDraft };
  return state.request.status === 'saving'
    ? newState
    : { ...rebaseText(newState, text), request: IDLE };
}

export function reduceBioEditor(state: BioEditorState, action: BioEditorAction): BioEditorState {
  switch (action.type) {
    case 'textTyped': {
      const request = state.request.status === 'saving' ? state.request : IDLE;
      return resolveFalseConflict({ ...state, text: action.text, request, replacedDraft: null });
    }
    case 'draftReplaced':
      return replaceDraft(state, action.text);
    case 'draftDiscarded':
      return replaceDraft(state, state.saved.bio);
    case 'replacementUndone':
      return resolveFalseConflict({
        ...state,
        ...state.replacedDraft,
        unconfirmedTexts: state.unconfirmedTexts,
        replacedDraft: null,
        isConflictDismissed: true,
      });
    case 'savedBioReceived':
      return receiveSavedBio(state, action.saved);
    case 'savedBioConfirmed': {
      const newState = receiveSavedBio(state, action.saved);
      return hasUnconfirmedSave(newState) ? { ...newState, unconfirmedTexts: [] } : newState;
    }
    case 'saveStarted':
      return {
        ...state,
        baseVersion: action.baseVersion,
        unconfirmedTexts: [...new Set([...state.unconfirmedTexts, action.sentText])],
        request: { status: 'saving' },
        replacedDraft: null,
      };
    case 'saveSucceeded':
      return completeSave(state, action.sentText, action.saved);
    case 'saveConflicted':
      return rejectSave(state, action.saved);
    case 'saveFailed':
      return resolveFalseConflict({ ...state, request: { status: 'failed', error: action.error } });
    case 'conflictDismissed':
      return { ...state, isConflictDismissed: true };
    case 'conflictOpened':
      return { ...state, isConflictDismissed: false };
  }
}

export function createBioEditorState(saved: SavedBio, draft: BioDraft | undefined): BioEditorState {
  // Version -1 precedes every real one, so `saved` takes the same path as a refetch.
  const emptyState: BioEditorState = {
    saved: { bio: '', bioVersion: -1 },
    text: '',
    baseVersion: -1,
    unconfirmedTexts: [],
    request: IDLE,
    replacedDraft: null,
    isConflictDismissed: false,
  };
  return receiveSavedBio({ ...emptyState, ...draft }, saved);
}
