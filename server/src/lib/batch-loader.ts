import DataLoader from 'dataloader';

/**
 * DataLoader's default schedule (`process.nextTick`) would end a batch before the next socket is
 * read. The second turn adds the requests that arrived during the first, so fewer queries are sent.
 */
function scheduleAfterTwoTurns(dispatchBatch: () => void): void {
  setImmediate(() => setImmediate(dispatchBatch));
}

/** Batches the loads of two consecutive event-loop turns, and caches nothing. */
export function createBatchLoader<Key, Value>(loadBatch: DataLoader.BatchLoadFn<Key, Value>) {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: scheduleAfterTwoTurns });
}
