import type { DatasetId } from '../../../src/domain/sources/Provider';
import type { Queryable } from '../database/pool';

/** The LISTEN channel. Each notification's payload is one `ChangeTopic`, sent on commit. */
export const CHANGE_CHANNEL = 'data_changes';

export type ChangeTopic = DatasetId | `${DatasetId}:${string}`;

/** `partition` is required for a dataset that has `getPartition`. */
export function getTopic(dataset: DatasetId, partition?: string): ChangeTopic {
  return partition === undefined ? dataset : `${dataset}:${partition}`;
}

/** Serialises the writers of a topic until commit. The fixed order prevents deadlocks. */
export async function lockTopics(client: Queryable, topics: readonly ChangeTopic[]): Promise<void> {
  for (const topic of [...new Set(topics)].sort()) {
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [topic]);
  }
}

export async function notifyTopic(client: Queryable, topic: ChangeTopic): Promise<void> {
  await client.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, topic]);
}
