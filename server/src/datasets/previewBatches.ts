import { dropFutureData, getDataset, type Batch } from './batch';

/** One response's rows. It needs no database, so a figure that depends on another response is null. */
export function previewBatches(batches: readonly Batch[], nowMs: number): object[] {
  return batches.flatMap((batch) =>
    getDataset(batch.dataset).preview(dropFutureData(batch, nowMs), nowMs),
  );
}
