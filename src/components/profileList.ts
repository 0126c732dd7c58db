// The query cache holds only what the server confirmed. Unconfirmed changes are applied on top of
// it when rendering, so dropping a failed change rolls it back and keeps the changes after it.
import { useQuery, type DataTag, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';
import { describeError, getErrorCode, ignoreNotFound, type ListOrder } from '@/api';
import { queryClient, updateCachedQuery } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { showToast } from '@/ui';

interface ListEntry {
  id: string;
  profileId: string;
  position: number;
}

type Write<Body, Data> = (options: { path: { id: string }; body: Body }) => Promise<{ data: Data }>;

/** The generated operations of one list, such as `listPagesOptions` and `createPage`. */
interface ProfileListConfig<Entry, Creation, Update, Failure, Key extends QueryKey> {
  getQueryOptions: (options: { path: { id: string } }) => UseQueryOptions<
    Entry[],
    Failure,
    Entry[],
    Key
  > & {
    queryKey: DataTag<Key, Entry[], Failure>;
  };
  create: Write<Creation, Entry>;
  update: Write<Update, Entry>;
  reorder: Write<ListOrder, Entry[]>;
  delete: (options: { path: { id: string } }) => Promise<unknown>;
  /** The server's order; by default that of `position`. */
  compareEntries?: (first: Entry, second: Entry) => number;
  /** Predicts the server's result of an update; by default the fields are merged. */
  predictUpdate?: (entry: Entry, update: Update, entries: Entry[]) => Entry;
}

interface PendingChange<Entry> {
  profileId: string;
  /** Must be idempotent: the cache may already contain the change. */
  apply: (entries: Entry[]) => Entry[];
}

const comparePositions = (first: ListEntry, second: ListEntry) => first.position - second.position;

/** Names the cause only when it is a change on another device, which the list is about to show. */
function describeRollback(error: unknown): string {
  const code = getErrorCode(error);
  const isConflict = code === 'order_stale' || code === 'not_found';
  return isConflict ? describeError(error) : i18n.t('lists.changeFailed');
}

/** The queries and writes of one ordered list of a profile. Call once, at module level. */
export function createProfileList<
  Entry extends ListEntry,
  Creation,
  Update,
  Failure,
  Key extends QueryKey,
>(config: ProfileListConfig<Entry, Creation, Update, Failure, Key>) {
  const { predictUpdate = (entry, update): Entry => ({ ...entry, ...update }) } = config;
  const sortEntries = (entries: Entry[]) =>
    [...entries].sort(config.compareEntries ?? comparePositions);
  const getOptions = (profileId: string) => config.getQueryOptions({ path: { id: profileId } });
  const usePendingChanges = create<{ changes: PendingChange<Entry>[] }>(() => ({ changes: [] }));
  const lastWriteByProfileId = new Map<string, Promise<unknown>>();

  function updateCache(profileId: string, update: (entries: Entry[]) => Entry[]) {
    return updateCachedQuery<Entry[]>(getOptions(profileId).queryKey, update);
  }

  /** Inserts or replaces an entry that the server returned. */
  async function cacheEntry(entry: Entry): Promise<Entry> {
    await updateCache(entry.profileId, (entries) =>
      sortEntries([...entries.filter(({ id }) => id !== entry.id), entry]),
    );
    return entry;
  }

  /** Runs the writes to one profile's list in order. */
  function enqueueWrite<Result>(profileId: string, write: () => Promise<Result>): Promise<Result> {
    const result = Promise.resolve(lastWriteByProfileId.get(profileId)).then(write);
    const settledResult = result.catch((error) => {
      // After any other error the server's list may differ from the cached one.
      if (getErrorCode(error) === 'validation_failed') return;
      void queryClient.invalidateQueries({ queryKey: getOptions(profileId).queryKey });
    });
    lastWriteByProfileId.set(profileId, settledResult);
    return result;
  }

  async function applyOptimisticChange(change: PendingChange<Entry>, write: Promise<unknown>) {
    usePendingChanges.setState(({ changes }) => ({ changes: [...changes, change] }));
    try {
      await write;
    } catch (error) {
      showToast(describeRollback(error), 'error');
    }
    usePendingChanges.setState(({ changes }) => ({
      changes: changes.filter((otherChange) => otherChange !== change),
    }));
  }

  /** `entries` includes unconfirmed changes; it is empty until loaded. */
  function useEntries(profileId: string) {
    const query = useQuery(getOptions(profileId));
    const { changes } = usePendingChanges();
    const entries = useMemo(() => {
      const profileChanges = changes.filter((change) => change.profileId === profileId);
      return sortEntries(
        profileChanges.reduce((result, { apply }) => apply(result), query.data ?? []),
      );
    }, [changes, profileId, query.data]);
    return { query, entries };
  }

  /** For `QueryGate`: `data` is null when the list has no entry with `entryId`. */
  function useEntryQuery(profileId: string, entryId: string) {
    return useQuery({
      ...getOptions(profileId),
      select: (entries) => entries.find(({ id }) => id === entryId) ?? null,
    });
  }

  function createEntry(profileId: string, body: Creation): Promise<Entry> {
    return enqueueWrite(profileId, async () =>
      cacheEntry((await config.create({ path: { id: profileId }, body })).data),
    );
  }

  function updateEntry({ id, profileId }: Entry, body: Update): Promise<Entry> {
    return enqueueWrite(profileId, async () =>
      cacheEntry((await config.update({ path: { id }, body })).data),
    );
  }

  function deleteEntry({ id, profileId }: Entry): Promise<void> {
    return enqueueWrite(profileId, async () => {
      await config.delete({ path: { id } }).catch(ignoreNotFound);
      await updateCache(profileId, (entries) => entries.filter((entry) => entry.id !== id));
    });
  }

  /** Shows the update at once. Never rejects: a failure rolls it back with a toast. */
  function updateOptimistically(entry: Entry, update: Update): Promise<void> {
    const apply = (entries: Entry[]) =>
      entries.map((other) =>
        other.id === entry.id ? predictUpdate(other, update, entries) : other,
      );
    return applyOptimisticChange({ profileId: entry.profileId, apply }, updateEntry(entry, update));
  }

  /** Shows the order of all entries at once. Never rejects: a failure rolls it back with a toast. */
  function reorderOptimistically(profileId: string, orderedIds: string[]): Promise<void> {
    const apply = (entries: Entry[]) =>
      entries.map((entry) => {
        const position = orderedIds.indexOf(entry.id);
        return position === -1 || position === entry.position ? entry : { ...entry, position };
      });
    const write = enqueueWrite(profileId, async () => {
      const { data } = await config.reorder({ path: { id: profileId }, body: { orderedIds } });
      await updateCache(profileId, () => data);
    });
    return applyOptimisticChange({ profileId, apply }, write);
  }

  return {
    useEntries,
    useEntryQuery,
    cacheEntry,
    createEntry,
    updateEntry,
    deleteEntry,
    updateOptimistically,
    reorderOptimistically,
  };
}
