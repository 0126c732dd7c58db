// The behavior that links, items and pages share. `table` is an array of the state, mutated in place.
import { FakeProblem, getOwnedProfile, type FakeRequest } from './route';
import { generateId } from './state';

interface ListEntry {
  id: string;
  profileId: string;
  position: number;
}

/** `path.id` is the profile's id for a list, and the entry's id for one entry. */
type ListRequest = Pick<FakeRequest, 'state' | 'requireSession'> & { path: { id: string } };

export function getNextPosition(table: ListEntry[], profileId: string): number {
  const entries = table.filter((entry) => entry.profileId === profileId);
  return Math.max(-1, ...entries.map(({ position }) => position)) + 1;
}

export function listEntries<Entry extends ListEntry>(
  request: ListRequest,
  table: Entry[],
): Entry[] {
  const profile = getOwnedProfile(request, request.path.id);
  return table
    .filter(({ profileId }) => profileId === profile.id)
    .sort((first, second) => first.position - second.position);
}

export function getOwnedEntry<Entry extends ListEntry>(
  request: ListRequest,
  table: Entry[],
): Entry {
  request.requireSession();
  const entry = table.find(({ id }) => id === request.path.id);
  if (!entry) throw new FakeProblem(404, 'not_found');
  getOwnedProfile(request, entry.profileId);
  return entry;
}

/** `buildEntry` receives the stored entry when `body.id` repeats, otherwise the new entry's columns. */
export function createEntry<Entry extends ListEntry>(
  request: ListRequest & { body: { id?: string } },
  table: Entry[],
  limit: number,
  buildEntry: (base: ListEntry & Partial<Entry>) => Entry,
): Entry {
  const entries = listEntries(request, table);
  const { id = generateId() } = request.body;
  const storedEntry = entries.find((entry) => entry.id === id);
  if (storedEntry) return Object.assign(storedEntry, buildEntry(storedEntry));
  if (entries.length >= limit) throw new FakeProblem(409, 'limit_reached', { limit });
  const profileId = request.path.id;
  const columns = { id, profileId, position: getNextPosition(table, profileId) };
  const entry = buildEntry(columns as ListEntry & Partial<Entry>);
  table.push(entry);
  return entry;
}

export function deleteEntry(request: ListRequest, table: ListEntry[]): void {
  table.splice(table.indexOf(getOwnedEntry(request, table)), 1);
}

export function reorderEntries<Entry extends ListEntry>(
  request: ListRequest & { body: { orderedIds: string[] } },
  table: Entry[],
): Entry[] {
  const entries = listEntries(request, table);
  const { orderedIds } = request.body;
  const isSameSet =
    entries.length === orderedIds.length && entries.every(({ id }) => orderedIds.includes(id));
  if (!isSameSet) throw new FakeProblem(409, 'order_stale');
  for (const entry of entries) entry.position = orderedIds.indexOf(entry.id);
  return listEntries(request, table);
}
