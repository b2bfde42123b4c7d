import type { Queryable } from '../database/pool';
import type { RateBucket } from './RateBucket';

export interface BucketState {
  nextSlotMs: number;
  callsSinceHistory: number;
}

/** Reads the bucket's row, creating it if needed, and locks it until the transaction ends. */
export async function lockBucket(client: Queryable, { id }: RateBucket): Promise<BucketState> {
  const { rows } = await client.query<{ next_slot_at: Date; calls_since_history: number }>(
    `INSERT INTO rate_buckets (id, next_slot_at) VALUES ($1, 'epoch')
     ON CONFLICT (id) DO UPDATE SET id = excluded.id
     RETURNING next_slot_at, calls_since_history`,
    [id],
  );
  const row = rows[0]!;
  return { nextSlotMs: row.next_slot_at.getTime(), callsSinceHistory: row.calls_since_history };
}

export async function saveBucket(
  client: Queryable,
  { id }: RateBucket,
  { nextSlotMs, callsSinceHistory }: BucketState,
): Promise<void> {
  await client.query(
    'UPDATE rate_buckets SET next_slot_at = $2, calls_since_history = $3 WHERE id = $1',
    [id, new Date(nextSlotMs), callsSinceHistory],
  );
}

/** Lets no worker start a call in the bucket before `untilMs`. */
export async function pauseBucket(
  database: Queryable,
  { id }: RateBucket,
  untilMs: number,
): Promise<void> {
  await database.query(
    'UPDATE rate_buckets SET next_slot_at = greatest(next_slot_at, $2) WHERE id = $1',
    [id, new Date(untilMs)],
  );
}
