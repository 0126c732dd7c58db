import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { textRules, type Profile } from '@/api';
import { normalizeText } from '@/lib/text';
import { reportError } from '@/services/errorReporter';

/** Unsaved bio text. This is a stored format: a change needs a new key version and a migration. */
export interface BioDraft {
  text: string;
  /** The `bioVersion` that `text` was edited from. */
  baseVersion: number;
  /** Normalised texts that were sent without a response, so the server may have saved one. */
  unconfirmedTexts: string[];
}

interface BioDraftState {
  /** Null while signed out, when nothing may be stored. */
  accountId: string | null;
  draftsByProfileId: Record<string, BioDraft | undefined>;
  hasWriteFailed: boolean;
}

const initialState: BioDraftState = {
  accountId: null,
  draftsByProfileId: {},
  hasWriteFailed: false,
};

export const useBioDraftStore = create(() => initialState);

const KEY_NAMESPACE = 'bioDraft:';
const buildKeyPrefix = (accountId: string) => `${KEY_NAMESPACE}v1:${accountId}:`;

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** A corrupt entry is reported and skipped, so that it cannot block the start of the app. */
function parseDraft(json: string | null): BioDraft | undefined {
  try {
    return json ? JSON.parse(json) : undefined;
  } catch (error) {
    reportError(error);
    return undefined;
  }
}

export async function loadBioDrafts(accountId: string): Promise<void> {
  const keyPrefix = buildKeyPrefix(accountId);
  const keys = await listKeys(keyPrefix);
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  const draftsByProfileId = Object.fromEntries(
    entries.map(([key, json]) => [key.slice(keyPrefix.length), parseDraft(json)]),
  );
  useBioDraftStore.setState({ accountId, draftsByProfileId });
}

export async function deleteAllBioDrafts(): Promise<void> {
  useBioDraftStore.setState(initialState);
  const keys = await listKeys(KEY_NAMESPACE);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Writes through on every call, so no debounce can lose a keystroke. Undefined removes the draft. */
export function storeBioDraft(profileId: string, draft: BioDraft | undefined): void {
  const { accountId, draftsByProfileId } = useBioDraftStore.getState();
  if (!accountId || (!draft && !draftsByProfileId[profileId])) return;
  useBioDraftStore.setState({ draftsByProfileId: { ...draftsByProfileId, [profileId]: draft } });

  const key = buildKeyPrefix(accountId) + profileId;
  const write = draft
    ? AsyncStorage.setItem(key, JSON.stringify(draft))
    : AsyncStorage.removeItem(key);
  write.then(
    () => useBioDraftStore.setState({ hasWriteFailed: false }),
    () => useBioDraftStore.setState({ hasWriteFailed: true }),
  );
}

export function hasBioDraft(profile: Profile, state = useBioDraftStore.getState()): boolean {
  const draft = state.draftsByProfileId[profile.id];
  return !!draft && normalizeText(draft.text, textRules.bio) !== profile.bio;
}

export function useHasBioDraft(profile: Profile): boolean {
  return useBioDraftStore((state) => hasBioDraft(profile, state));
}
