import { setImmediate } from 'node:timers/promises';

export async function* groupIntoBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  batchSize: number,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Writes in order, and prepares the next batch while PostgreSQL works on the current one. */
export async function writeBatches<Batch>(
  batches: AsyncIterator<Batch>,
  writeBatch: (batch: Batch) => Promise<void>,
): Promise<void> {
  let result = await batches.next();
  while (!result.done) {
    // setImmediate lets the query leave the process before the next batch occupies the event loop.
    const nextResult = setImmediate().then(() => batches.next());
    [result] = await Promise.all([nextResult, writeBatch(result.value)]);
  }
}
