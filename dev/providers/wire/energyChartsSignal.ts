import { sum } from 'd3-array';
import type { Country } from '../../../src/domain/places/Country';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import { moment } from '../../../src/domain/time/zonedMoment';
import { createDispatchModel } from '../model/dispatch';
import { roundTo } from '../model/math';
import type { SampleContext } from '../model/SampleContext';
import { listIntervalStarts } from '../model/SampleSeries';
import { RENEWABLE_TECHNOLOGIES } from '../model/technologies';
import { getCountryTimeZone } from './energyChartsResponses';

const TOMORROW_PUBLICATION_HOUR = 19;
const HOURLY_COUNTRIES = new Set(['BE', 'CH']);
const UNCOVERED_COUNTRIES = new Set(['CY', 'IE']);
const SUBSTITUTE_COUNTRY = 'LU';
const GREEN_SIGNAL_FROM_PCT = 60;

/** Today in the country's own time, and from the evening also tomorrow. */
export function getSignalSpan(country: Country, nowMs: number): TimeSpan {
  const now = moment.tz(nowMs, getCountryTimeZone(country));
  const dayCount = now.hour() >= TOMORROW_PUBLICATION_HOUR ? 2 : 1;
  const midnight = now.startOf('day');
  return { startMs: midnight.valueOf(), endMs: midnight.add(dayCount, 'days').valueOf() };
}

/** The v1 response, or null for a country without one. */
export function buildSignalResponse(
  country: Country,
  span: TimeSpan,
  { seed }: SampleContext,
): string | null {
  if (UNCOVERED_COUNTRIES.has(country.code)) return null;
  const stepMs = HOURLY_COUNTRIES.has(country.code) ? HOUR_MS : 15 * MINUTE_MS;
  const startsMs = listIntervalStarts(span, stepMs);
  const getDispatch = createDispatchModel(seed, country);
  const shares = startsMs.map((startMs) => {
    const { outputMw, loadMw } = getDispatch(startMs + stepMs / 2);
    return roundTo(
      (100 * sum(RENEWABLE_TECHNOLOGIES, (technology) => outputMw[technology])) / loadMw,
      1,
    );
  });
  return JSON.stringify({
    unix_seconds: startsMs.map((startMs) => startMs / SECOND_MS),
    share: shares,
    signal: shares.map((share) => (share >= GREEN_SIGNAL_FROM_PCT ? 2 : 0)),
    substitute: country.code === SUBSTITUTE_COUNTRY,
    deprecated: false,
  });
}
