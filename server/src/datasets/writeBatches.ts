import type { ProviderId } from '../../../src/domain/sources/Provider';
import type { Queryable } from '../database/pool';
import { dropFutureData, getBatchTopic, getDataset, type Batch } from './batch';
import { lockTopics, notifyTopic, type ChangeTopic } from './changes';
import type { BatchResult } from './shared/results';
import { toTimestamp } from './shared/upsert';

export interface WriteSummary {
  /** The rows that the rules accepted, whether or not they were already stored. */
  rowCount: number;
  /** The start of the newest of them, as an ISO 8601 instant. A date or month is midnight UTC. */
  newestAt: string | null;
  /** The days that every batch delivered whole, so that one late border keeps its day missing. */
  deliveredDates: string[];
  problems: string[];
}

function intersectDeliveredDates(results: readonly BatchResult[]): string[] {
  const [firstDates = [], ...otherDates] = results.flatMap(({ deliveredDates }) =>
    deliveredDates ? [new Set(deliveredDates)] : [],
  );
  return [...firstDates].filter((date) => otherDates.every((dates) => dates.has(date)));
}

/**
 * Stores one response's batches with their rollups, and notifies the topics whose rows changed.
 * `client` must be inside a transaction.
 */
export async function writeBatches(
  client: Queryable,
  provider: ProviderId,
  batches: readonly Batch[],
  nowMs: number,
): Promise<WriteSummary> {
  await lockTopics(client, batches.map(getBatchTopic));

  const results: BatchResult[] = [];
  const changedTopics = new Set<ChangeTopic>();
  for (const batch of batches) {
    const dataset = getDataset(batch.dataset);
    const result = await dataset.write(client, dropFutureData(batch, nowMs), { provider, nowMs });
    results.push(result);
    if (result.hasChanged) changedTopics.add(getBatchTopic(batch));
  }
  for (const topic of changedTopics) await notifyTopic(client, topic);

  const newestStarts = results.flatMap((result) => result.newestMs ?? []);
  return {
    rowCount: results.reduce((sum, result) => sum + result.rowCount, 0),
    newestAt: newestStarts.length > 0 ? toTimestamp(Math.max(...newestStarts)) : null,
    deliveredDates: intersectDeliveredDates(results),
    problems: results.flatMap((result) => result.problems ?? []),
  };
}
