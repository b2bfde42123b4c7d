import type { z } from 'zod';
import type { Queryable } from '../database/pool';
import type { AvailabilityQuery } from '../ingest/feedStatus';
import type { Settings } from '../settings';
import type { ChangeTopic } from '../datasets/changes';
import type { ReadResult } from '../datasets/shared/results';
import type { Expiry } from './expiry';

export interface QueryContext {
  database: Queryable;
  settings: Settings;
  /** The start of the running quarter hour. A response may depend on the time only through this. */
  nowMs: number;
}

export interface DataQuery<Row> {
  /** The topics that change the rows, or `volatile` if their changes are not announced. */
  topics: readonly ChangeTopic[] | 'volatile';
  /** Follows from how the rows depend on `nowMs`. Defaults to `quarter-hour`, which is always safe. */
  expiry?: Expiry;
  /** The feed whose state decides between 200 and 503 for an empty result. Without one, 200. */
  feed?: AvailabilityQuery;
  /** May throw an `HttpProblem`. */
  read(): ReadResult<Row> | Promise<ReadResult<Row>>;
  /** Defaults to having no rows. */
  isEmpty?(result: ReadResult<Row>): boolean;
}

/** Some rows or fields of the route's response to other `parameters`. */
export interface RowSubset<Parameters, Row> {
  parameters: Parameters;
  selectRows(rows: readonly Row[]): object[];
}

/** A route that returns rows. Formats, caching, errors and documentation are added for it. */
export interface DataRoute<
  Parameters extends z.ZodObject = z.ZodObject,
  RowSchema extends z.ZodObject = z.ZodObject,
> {
  path: string;
  summary: string;
  description: string;
  parameters: Parameters;
  rowSchema: RowSchema;
  /** Nested fields whose CSV columns come last, so that released columns keep their positions. */
  lastCsvFields?: readonly string[];
  /** Descriptions of error statuses that only this route has. */
  problems?: Record<number, string>;
  /** Runs on every request. A subset is cut from the whole response, which is built only once. */
  getSubset?(
    parameters: z.output<Parameters>,
  ): RowSubset<z.output<Parameters>, z.output<RowSchema>> | undefined;
  /** Runs on a cache miss. Throws an `HttpProblem` for parameters that do not fit together. */
  createQuery(
    parameters: z.output<Parameters>,
    context: QueryContext,
  ): DataQuery<z.output<RowSchema>>;
}

/** For data that does not exist, such as prices for Malta. */
export const EMPTY_QUERY: DataQuery<never> = {
  topics: [],
  expiry: 'never',
  read: () => ({ rows: [], sources: [] }),
};

/** Infers the types of `createQuery` from the route's schemas. */
export function defineDataRoute<Parameters extends z.ZodObject, RowSchema extends z.ZodObject>(
  route: DataRoute<Parameters, RowSchema>,
): DataRoute {
  return route;
}
