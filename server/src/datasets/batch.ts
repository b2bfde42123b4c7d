import type { DatasetId } from '../../../src/domain/sources/Provider';
import { DATASETS } from '../registry';
import { getTopic, type ChangeTopic } from './changes';
import type { Dataset } from './Dataset';

/**
 * What decoders produce and datasets write: what one response said, in our units and area codes,
 * oldest first and without duplicates. Rules that drop, merge or average intervals run in the writer.
 */
export type Batch = Parameters<(typeof DATASETS)[DatasetId]['preview']>[0];

/** The caller must pass its methods only batches of the dataset `id`. */
export function getDataset(id: DatasetId): Dataset<Batch> {
  return DATASETS[id];
}

export function selectBatches(batches: readonly Batch[], dataset: DatasetId): Batch[] {
  return batches.filter((batch) => batch.dataset === dataset);
}

export function getBatchTopic(batch: Batch): ChangeTopic {
  return getTopic(batch.dataset, getDataset(batch.dataset).getPartition?.(batch));
}

export function dropFutureData(batch: Batch, nowMs: number): Batch {
  return getDataset(batch.dataset).dropFutureData?.(batch, nowMs) ?? batch;
}
