import { selectUsableForecast } from '../../../../src/domain/generation/forecastAge';
import type { ForecastSample } from '../../../../src/domain/generation/ForecastSample';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { DAY_MS } from '../../../../src/domain/time/durations';
import type { Queryable } from '../../database/pool';
import type { WriteContext } from '../Dataset';
import { toReadResult, type BatchResult, type ReadResult } from '../shared/results';
import { toTimestamp } from '../shared/upsert';
import type { ForecastBatch } from './ForecastBatch';

/** The provider states no time of issue. It lies on the forecast's first day, also for a saved file. */
function getIssueTime({ points }: ForecastBatch, nowMs: number): Date {
  return new Date(Math.min(nowMs, points[0]!.startMs + DAY_MS));
}

function toForecastSamples(
  country: string,
  points: readonly SeriesPoint[],
  issueTime: Date,
): ForecastSample[] {
  const issuedAt = issueTime.toISOString();
  return points
    .filter(({ value }) => value !== null)
    .map(({ startMs, minutes, value }) => ({
      country,
      timestamp: toTimestamp(startMs),
      renewablePctOfLoad: value,
      minutes,
      issuedAt,
    }));
}

export function previewForecast(batch: ForecastBatch, nowMs: number): ForecastSample[] {
  return toForecastSamples(batch.country, batch.points, getIssueTime(batch, nowMs));
}

/** A newer forecast replaces the stored one whole. The same one again keeps its time of issue. */
export async function writeForecast(
  client: Queryable,
  batch: ForecastBatch,
  { nowMs }: WriteContext,
): Promise<BatchResult> {
  const points = batch.points.filter(({ value }) => value !== null);
  const { rowCount: changedRowCount } = await client.query(
    `INSERT INTO renewable_forecasts AS stored (country, issued_at, points) VALUES ($1, $2, $3)
     ON CONFLICT (country) DO UPDATE SET issued_at = excluded.issued_at, points = excluded.points
     WHERE excluded.issued_at >= stored.issued_at AND excluded.points <> stored.points`,
    [batch.country, getIssueTime(batch, nowMs), JSON.stringify(points)],
  );
  return {
    rowCount: points.length,
    newestMs: points.at(-1)?.startMs ?? null,
    hasChanged: Boolean(changedRowCount),
  };
}

/** Has no rows if the country's forecast is a day old at `atMs`. */
export async function readForecast(
  database: Queryable,
  country: string,
  atMs: number,
): Promise<ReadResult<ForecastSample>> {
  const { rows } = await database.query<{ issueTime: Date; points: SeriesPoint[] }>(
    'SELECT issued_at AS "issueTime", points FROM renewable_forecasts WHERE country = $1',
    [country],
  );
  const samples = rows.flatMap(({ points, issueTime }) =>
    toForecastSamples(country, points, issueTime),
  );
  return toReadResult(selectUsableForecast(samples, atMs), ['energy-charts']);
}
