import type { DatasetId, ProviderId } from '../../../src/domain/sources/Provider';
import type { DateRange } from '../../../src/domain/time/calendar';
import type { DataRoute } from '../api/DataRoute';
import type { Queryable } from '../database/pool';
import type { BatchResult } from './shared/results';

export interface WriteContext {
  provider: ProviderId;
  nowMs: number;
}

export interface Compaction {
  provider: ProviderId;
  target: string;
  /** Old days that a call has requested, or that have just become old. */
  range: DateRange;
  /** The newest day that is old enough to lose its intervals. */
  lastDate: string;
}

/** All that the worker, the API and the commands know about one kind of data. */
export interface Dataset<DatasetBatch extends { dataset: DatasetId }, Row = object> {
  /**
   * What a target of its feeds is. A route's 503 follows the one target of its `area`. /sources
   * names overdue areas and borders, and reports documents only when all are overdue.
   */
  targetKind: 'area' | 'border' | 'document';
  /** Divides the change topic and the write lock, such as by country. */
  getPartition?(batch: DatasetBatch): string;
  /** Runs before `write` and `preview`. Omitted where those apply a rule of their own. */
  dropFutureData?(batch: DatasetBatch, nowMs: number): DatasetBatch;
  /** `client` is in a transaction that holds the lock of the batch's topic. */
  write(client: Queryable, batch: DatasetBatch, context: WriteContext): Promise<BatchResult>;
  /** The batch's rows after the rules, with the API's field names and without a database. */
  preview(batch: DatasetBatch, nowMs: number): Row[];
  /** The instant, date or period of a row of `preview`. */
  getRowTime(row: Row): string | null;
  routes: readonly DataRoute[];
  /** Reduces old days to their daily means, in the transaction of the worker's write. */
  compactDays?(client: Queryable, compaction: Compaction): Promise<void>;
  /** Exempts the days of an imported batch from `compactDays`, after it has been written. */
  retainDays?(client: Queryable, batch: DatasetBatch, provider: ProviderId): Promise<void>;
  /**
   * Does a short part of the work on stored rows that a migration cannot do in SQL. A worker repeats
   * it from its start, one transaction a step, until it returns false for "nothing was pending".
   */
  runBackgroundStep?(client: Queryable): Promise<boolean>;
}
