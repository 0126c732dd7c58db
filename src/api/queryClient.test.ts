import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { listPagesQueryKey, listProfilesQueryKey } from '@/api';
import { persistOptions, queryClient } from './queryClient';
import { MAX_STORED_QUERY_BYTES } from './serializeQueryCache';

jest.useFakeTimers();

afterEach(() => queryClient.clear());

const buildPagesKey = (profileId) => listPagesQueryKey({ path: { id: profileId } });

/** `fraction` is the share of `MAX_STORED_QUERY_BYTES` that the data takes in ASCII. */
function cacheQuery(queryKey, { fraction, updatedAt, character = 'a' }) {
  const data = character.repeat(MAX_STORED_QUERY_BYTES * fraction);
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

async function listKeysAfterRestart() {
  const save = persistQueryClientSave({ queryClient, ...persistOptions });
  await jest.runAllTimersAsync();
  await save;
  queryClient.clear();
  await persistQueryClientRestore({ queryClient, ...persistOptions });
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

test('an oversized cache is stored without its least recently updated query', async () => {
  cacheQuery(buildPagesKey('oldest'), { fraction: 0.4, updatedAt: 1 });
  cacheQuery(buildPagesKey('newest'), { fraction: 0.4, updatedAt: 3 });
  cacheQuery(buildPagesKey('older'), { fraction: 0.4, updatedAt: 2 });

  expect(await listKeysAfterRestart()).toEqual([buildPagesKey('newest'), buildPagesKey('older')]);
});

test("the profile list is stored in preference to one profile's newer query", async () => {
  cacheQuery(buildPagesKey('bakery'), { fraction: 0.6, updatedAt: 2 });
  cacheQuery(listProfilesQueryKey(), { fraction: 0.6, updatedAt: 1 });

  expect(await listKeysAfterRestart()).toEqual([listProfilesQueryKey()]);
});

test('a query that exceeds the limit by itself does not displace older ones', async () => {
  cacheQuery(buildPagesKey('large'), { fraction: 2, updatedAt: 2 });
  cacheQuery(buildPagesKey('small'), { fraction: 0.1, updatedAt: 1 });

  expect(await listKeysAfterRestart()).toEqual([buildPagesKey('small')]);
});

test('the limit counts UTF-8 bytes', async () => {
  cacheQuery(buildPagesKey('bakery'), { fraction: 0.5, updatedAt: 1, character: '麦' });

  expect(await listKeysAfterRestart()).toEqual([]);
});
