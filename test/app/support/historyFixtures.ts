// Handlers that respond to any dates at any step, from one value for each day.
import { splitSpan } from '../../../src/domain/prices/prices';
import { groupBy } from '../../../src/domain/shared/groupBy';
import { getMonth, listDates } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { countMinutes, getMarketDate, getMarketDaySpan } from '../../../src/domain/time/marketTime';
import { getMarketRangeSpan } from '../../../src/domain/time/months';
import { RANGE_DAY_COUNTS } from '../../../src/domain/time/ranges';
import { CURRENT_HOUR, NOW } from './fixtures';

export const FIRST_DATE = '2024-11-01';
export const SPIKE_DATE = '2027-01-06';

function listSpans({ from, to, step }) {
  const dates = listDates({ from: from > FIRST_DATE ? from : FIRST_DATE, to }).filter(
    (date) => date <= getMarketDate(Date.parse(NOW)),
  );
  if (step === 'month') {
    return [...groupBy(dates, getMonth).values()].map((days) =>
      getMarketRangeSpan({ from: days[0], to: days.at(-1) }),
    );
  }
  const days = dates.map(getMarketDaySpan);
  return step === 'day' ? days : days.flatMap((day) => splitSpan(day, HOUR_MS));
}

function listPowerSpans({ range, ...request }) {
  if (!range) return listSpans(request);
  const endMs = Date.parse(CURRENT_HOUR);
  if (range === '1y') return listSpans({ from: '2026-12-01', to: SPIKE_DATE, step: 'day' });
  return splitSpan({ startMs: endMs - RANGE_DAY_COUNTS[range] * DAY_MS, endMs }, HOUR_MS);
}

const formatStart = ({ startMs }) => new Date(startMs).toISOString();

/** A month's row takes the value of its first day. */
export function createHistoryHandlers(pricesByDate: Record<string, number> = {}) {
  const mixesByDate = {
    '2025-07-01': { solar: 2000, gas: 8000 },
    '2026-07-01': { solar: 3000, gas: 7000 },
    [SPIKE_DATE]: { wind_onshore: 1000, gas: 9000 },
  };
  return {
    getPrices: ({ country, ...request }) =>
      listSpans(request).map((span) => {
        const eurPerMWh = pricesByDate[getMarketDate(span.startMs)] ?? 100;
        const minutes = countMinutes(span);
        const negativeMinutes = request.step && (eurPerMWh < 0 ? 90 : 0);
        return { country, start: formatStart(span), eurPerMWh, minutes, negativeMinutes };
      }),
    getGeneration: ({ country, ...request }) =>
      listPowerSpans(request).flatMap((span) =>
        Object.entries(
          mixesByDate[getMarketDate(span.startMs)] ?? { wind_onshore: 8000, gas: 2000 },
        ).map(([source, mw]) => ({
          country,
          timestamp: formatStart(span),
          source,
          mw,
          minutes: countMinutes(span),
        })),
      ),
    getLoad: ({ country, ...request }) =>
      listPowerSpans(request).map((span) => ({
        country,
        timestamp: formatStart(span),
        mw: 11_500,
        minutes: countMinutes(span),
      })),
  };
}
