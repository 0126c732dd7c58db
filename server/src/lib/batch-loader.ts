import DataLoader from 'dataloader';

/**
 * Batches the loads of one event-loop turn, and caches nothing. DataLoader's default schedule
 * (`process.nextTick`) would end a batch before the next socket's request is read.
 */
export function createBatchLoader<Key, Value>(loadBatch: DataLoader.BatchLoadFn<Key, Value>) {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
}
