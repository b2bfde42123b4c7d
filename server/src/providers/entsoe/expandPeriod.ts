import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { DAY_MS, MINUTE_MS } from '../../../../src/domain/time/durations';
import { MAX_PERIOD_DAYS } from '../limits';
import { ProviderError } from '../ProviderError';
import { createLimitError } from '../shared/response';
import { parseDecimal, quoteText } from '../shared/text';
import { assertPossibleInstant } from '../shared/values';

export interface Point {
  position?: string;
  value?: string;
}

export interface Period {
  start?: string;
  end?: string;
  resolution?: string;
  points: Point[];
}

const MINUTES_BY_RESOLUTION = new Map([
  ['PT15M', 15],
  ['PT30M', 30],
  ['PT60M', 60],
  ['PT1H', 60],
]);

const FIXED_BLOCK_CURVE = 'A01';
const VARIABLE_BLOCK_CURVE = 'A03';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:00)?Z$/;

function createPeriodError(field: string, text: string | undefined): ProviderError {
  return new ProviderError('transient', `A Period has an invalid ${field}: ${quoteText(text)}`);
}

function parseInstant(text = ''): number {
  if (!INSTANT_PATTERN.test(text)) throw createPeriodError('timeInterval', text);
  const instantMs = Date.parse(text);
  assertPossibleInstant(instantMs);
  return instantMs;
}

function parseSlots(period: Period): { startMs: number; minutes: number; slotCount: number } {
  const minutes = MINUTES_BY_RESOLUTION.get(period.resolution ?? '');
  if (!minutes) throw createPeriodError('resolution', period.resolution);
  const startMs = parseInstant(period.start);
  const durationMs = parseInstant(period.end) - startMs;
  if (durationMs > MAX_PERIOD_DAYS * DAY_MS) {
    throw createLimitError(MAX_PERIOD_DAYS, 'days in a Period');
  }
  const stepMs = minutes * MINUTE_MS;
  if (durationMs < 0 || startMs % stepMs !== 0) {
    throw createPeriodError('timeInterval', `${period.start}/${period.end}`);
  }
  return { startMs, minutes, slotCount: Math.ceil(durationMs / stepMs) };
}

function parsePoint(point: Point, slotCount: number): { position: number; value: number | null } {
  const position = parseDecimal(point.position ?? '');
  if (!Number.isInteger(position) || position < 1 || position > slotCount) {
    throw createPeriodError('position', point.position);
  }
  const value = point.value ? parseDecimal(point.value) : null;
  if (Number.isNaN(value)) throw createPeriodError('value', point.value);
  return { position, value };
}

/**
 * Places each Point by its position. On curve A03 a Point lasts until the next one, and the last
 * until the end of its Period. On curve A01 a slot without a Point is missing.
 */
export function expandPeriod(period: Period, curveType = FIXED_BLOCK_CURVE): SeriesPoint[] {
  if (curveType !== FIXED_BLOCK_CURVE && curveType !== VARIABLE_BLOCK_CURVE) {
    throw createPeriodError('curveType', curveType);
  }
  const { startMs, minutes, slotCount } = parseSlots(period);
  const listedPoints = period.points
    .map((point) => parsePoint(point, slotCount))
    .sort((pointA, pointB) => pointA.position - pointB.position);

  const points: SeriesPoint[] = [];
  listedPoints.forEach(({ position, value }, index) => {
    const nextPosition = listedPoints[index + 1]?.position ?? slotCount + 1;
    if (nextPosition === position) throw createPeriodError('repeated position', String(position));
    const endPosition = curveType === VARIABLE_BLOCK_CURVE ? nextPosition : position + 1;
    for (let slot = position; slot < endPosition; slot += 1) {
      points.push({ startMs: startMs + (slot - 1) * minutes * MINUTE_MS, minutes, value });
    }
  });
  return points;
}
