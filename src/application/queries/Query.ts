import type { ZodType } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import type { ApiResponse, EnergyApi } from '../ports/EnergyApi';
import type { Observation } from './observations';

/** How long a cached response is used without asking the server again. */
export const FRESHNESS_MS = {
  status: MINUTE_MS,
  live: 15 * MINUTE_MS,
  daily: 6 * HOUR_MS,
  weekly: 7 * DAY_MS,
} as const;

/** An object schema whose fields stand alone, since a column is validated without its rows. */
export type RowSchema<Row = unknown> = ZodType<Row> & { shape: Record<string, ZodType> };

/**
 * One piece of server data. Caching, refresh, offline and errors are handled alike for all. A query's
 * factory returns null for an area that can never have the data.
 */
export interface Query<Row = unknown> {
  /** Names the data by its meaning, with no moving date, so that it outlives midnight offline. */
  key: string;
  freshForMs: number;
  rowSchema: RowSchema<Row>;
  fetchRows(api: EnergyApi, nowMs: number): Promise<ApiResponse<Row>>;
  /** A second request that depends on the first. Its rows go in front, unless it fails. */
  fetchEarlierRows?(api: EnergyApi, newestRow: Row): Promise<ApiResponse<Row>>;
  /** Whether every row has the requested area, step and range. `rows` is not empty. */
  matchesRequest?(rows: Row[], requestedAtMs: number): boolean;
  /** The figures that other queries report too. A later response that differs makes this one due. */
  listObservations?(rows: Row[]): Observation[];
  /** Whether the newest row is older than the provider's usual lag. */
  isDelayed?(newestRow: Row, nowMs: number): boolean;
}

export interface ParsedBody<Row> {
  json: string;
  rows: Row[];
}

export interface QueryData<Row = unknown> extends Omit<ApiResponse<Row>, 'json'> {
  /** One per request, in the order of `rows`. */
  bodies: ParsedBody<Row>[];
  rows: Row[];
  fetchedAtMs: number;
}

export function joinRows<Row>(bodies: readonly ParsedBody<Row>[]): Row[] {
  return bodies.length === 1 ? bodies[0]!.rows : bodies.flatMap(({ rows }) => rows);
}

export function isDataDelayed<Row>(query: Query<Row>, rows: Row[], nowMs: number): boolean {
  const newestRow = rows.at(-1);
  return newestRow !== undefined && (query.isDelayed?.(newestRow, nowMs) ?? false);
}

export function isDataFresh<Row>(query: Query<Row>, data: QueryData<Row>, nowMs: number): boolean {
  const isAwaitingRows = data.rows.length === 0 || isDataDelayed(query, data.rows, nowMs);
  const freshForMs = isAwaitingRows
    ? Math.min(query.freshForMs, FRESHNESS_MS.live)
    : query.freshForMs;
  // A negative age means that the device clock was set back, so the real age is unknown.
  const ageMs = nowMs - data.fetchedAtMs;
  return ageMs >= 0 && ageMs < freshForMs;
}

/** The oldest fetch that is past its freshness, or the newest if none is. Null without data. */
export function getUpdateTime(
  shownData: readonly { query: Query; data: QueryData }[],
  nowMs: number,
): number | null {
  if (shownData.length === 0) return null;
  const staleData = shownData.filter(({ query, data }) => !isDataFresh(query, data, nowMs));
  return staleData.length > 0
    ? Math.min(...staleData.map(({ data }) => data.fetchedAtMs))
    : Math.max(...shownData.map(({ data }) => data.fetchedAtMs));
}
