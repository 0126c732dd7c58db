import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/**
 * On Android, AsyncStorage cannot read back a value over 2 MB, and its database, which also holds
 * the bio drafts, rejects writes beyond 6 MB.
 */
export const MAX_STORED_QUERY_BYTES = 1_500_000;

/** Only the queries of one profile, such as its items, have a path parameter in their key. */
function isProfileQuery({ queryKey: [operation] }: PersistedQuery): boolean {
  return operation instanceof Object && 'path' in operation;
}

/** Account-wide queries, such as the profile list, come first; then the most recently updated. */
function comparePriorities(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(isProfileQuery(first)) - Number(isProfileQuery(second)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Omits the queries that do not fit in `MAX_STORED_QUERY_BYTES`. They stay in memory. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_STORED_QUERY_BYTES;
  for (const query of [...client.clientState.queries].sort(comparePriorities)) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
