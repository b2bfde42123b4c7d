import type { ProviderId } from '../../../src/domain/sources/Provider';
import type { Queryable } from '../database/pool';
import type { Batch } from './batch';
import { CHANGE_CHANNEL, getBatchTopic, type ChangeTopic } from './changes';
import { writeCoal } from './coal/coalStore';
import { writeFacilities } from './facilities/facilityStore';
import { writeFuel } from './fuel/fuelStore';
import { writeHouseholdPrices } from './household-prices/householdPriceStore';
import { writeOil } from './oil/oilStore';
import { dropFutureData } from './shared/futureData';
import type { BatchResult } from './shared/results';
import { toTimestamp } from './shared/upsert';
import { writeGasFlows, writePowerFlows } from './flows/writeFlows';
import { writeGasConsumption, writeGasStorage } from './gas/writeGasStorage';
import { writeGeneration } from './generation/writeGeneration';
import { writePrices } from './prices/writePrices';

export interface WriteSummary {
  /** The rows that the rules accepted, whether or not they were already stored. */
  rowCount: number;
  /** The start of the newest of them, as an ISO 8601 instant. A date or month is midnight UTC. */
  newestAt: string | null;
  /** The days that every batch delivered whole, so that one late border keeps its day missing. */
  deliveredDates: string[];
  problems: string[];
}

function writeBatch(
  client: Queryable,
  provider: ProviderId,
  batch: Batch,
  nowMs: number,
): Promise<BatchResult> {
  switch (batch.kind) {
    case 'prices':
      return writePrices(client, provider, batch, nowMs);
    case 'generation':
      return writeGeneration(client, provider, batch, nowMs);
    case 'power-flows':
      return writePowerFlows(client, provider, batch);
    case 'gas-flows':
      return writeGasFlows(client, batch);
    case 'gas-storage':
      return writeGasStorage(client, batch);
    case 'gas-consumption':
      return writeGasConsumption(client, batch);
    case 'facilities':
      return writeFacilities(client, batch);
    case 'coal':
      return writeCoal(client, batch);
    case 'oil':
      return writeOil(client, batch);
    case 'household-prices':
      return writeHouseholdPrices(client, batch);
    case 'fuel':
      return writeFuel(client, batch);
  }
}

function intersectDeliveredDates(results: readonly BatchResult[]): string[] {
  const [firstDates = [], ...otherDates] = results.flatMap(({ deliveredDates }) =>
    deliveredDates ? [new Set(deliveredDates)] : [],
  );
  return [...firstDates].filter((date) => otherDates.every((dates) => dates.has(date)));
}

/** Serialises the writers of a topic until commit. The fixed order prevents deadlocks. */
export async function lockTopics(client: Queryable, topics: readonly ChangeTopic[]): Promise<void> {
  for (const topic of [...new Set(topics)].sort()) {
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [topic]);
  }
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
    const result = await writeBatch(client, provider, dropFutureData(batch, nowMs), nowMs);
    results.push(result);
    if (result.hasChanged) changedTopics.add(getBatchTopic(batch));
  }
  for (const topic of changedTopics) {
    await client.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, topic]);
  }

  const newestStarts = results.flatMap((result) => result.newestMs ?? []);
  return {
    rowCount: results.reduce((sum, result) => sum + result.rowCount, 0),
    newestAt: newestStarts.length > 0 ? toTimestamp(Math.max(...newestStarts)) : null,
    deliveredDates: intersectDeliveredDates(results),
    problems: results.flatMap((result) => result.problems ?? []),
  };
}
