import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient, type DataTag, type QueryKey } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { getErrorCode } from './errors';
import { serializeQueryCache } from './serializeQueryCache';

/** Increment when a cached response changes shape. Bio drafts are stored apart and are kept. */
const QUERY_CACHE_VERSION = '1';

/** `meta` of a query whose result is useless after a restart. */
export const transientQueryMeta = { isTransient: true };

const UNKNOWN_OUTCOME_CODES = ['timeout', 'network_error', 'service_unavailable'];

export const queryClient: QueryClient = new QueryClient({
  mutationCache: new MutationCache({
    // A write without a response may have been applied, so the screen must show the server's state.
    onError(error) {
      if (UNKNOWN_OUTCOME_CODES.includes(getErrorCode(error) ?? ''))
        void queryClient.invalidateQueries();
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'network_error',
    },
    // A write fails at once without a network; it is never queued and sent later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queryCache',
    throttleTime: 300,
    serialize: serializeQueryCache,
  }),
  buster: QUERY_CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // The default would also drop a query whose last refetch failed.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
  },
};

/** Writes a change into cached data, so that a GET that started earlier cannot revert it. */
export async function updateCachedQuery<Data>(
  queryKey: DataTag<QueryKey, Data, unknown>,
  update: (data: Data) => Data,
): Promise<void> {
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey as QueryKey, (data) => data && update(data));
  if (wasFetching) void queryClient.invalidateQueries({ queryKey });
}
