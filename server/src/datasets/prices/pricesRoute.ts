import { z } from 'zod';
import type { Country } from '../../../../src/domain/places/Country';
import { pricePointSchema } from '../../../../src/domain/prices/PricePoint';
import { findZone } from '../../../../src/domain/places/areas';
import { getCountry } from '../../../../src/domain/places/countries';
import { addDays, addMonths, getMonth } from '../../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '../../../../src/domain/time/durations';
import {
  getMarketDate,
  getMarketDayStart,
  type TimeSpan,
} from '../../../../src/domain/time/marketTime';
import { createParameterProblem, HttpProblem } from '../../api/HttpProblem';
import { getTopic } from '../changes';
import { readPrices } from './readPrices';
import { readNormallyOpenSources } from './zoneLicences';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import {
  countryParameter,
  createChoiceParameter,
  dateOrInstantParameter,
  parseEnd,
  parseStart,
} from '../../api/parameters';
import { getProviderCountryName } from '../../providers/shared/countryNames';
import { getPriceAccess } from './priceAccess';

const TEN_YEARS_DAY_COUNT = 3653;

const DAY_COUNTS = {
  interval: { default: 3, max: 92 },
  day: { default: 31, max: TEN_YEARS_DAY_COUNT },
  month: { default: 366, max: TEN_YEARS_DAY_COUNT },
};

const parameters = z.object({
  country: countryParameter,
  zone: z
    .string()
    .toUpperCase()
    .optional()
    .describe("A bidding zone of the country, such as DK2. Defaults to the country's main zone"),
  from: dateOrInstantParameter
    .optional()
    .describe(
      'An instant or a Central European date. By default the range has 3 days, 31 with step=day, or 366 with step=month',
    ),
  to: dateOrInstantParameter
    .optional()
    .describe('An instant (excluded) or a Central European date (included). Defaults to tomorrow'),
  step: createChoiceParameter(['interval', 'day', 'month'])
    .default('interval')
    .describe(
      "The auction's own intervals, or the mean, extremes and negative time of each day or month. A month covers only its days from `from` to `to`",
    ),
});

function resolveZone(country: Country, zoneCode: string | undefined): string | null {
  if (zoneCode === undefined) return country.biddingZone;
  const zone = findZone(country, zoneCode);
  if (zone) return zone.code;
  const zoneCodes = country.zones.map(({ code }) => code).join(', ');
  throw createParameterProblem(
    'zone',
    zoneCodes
      ? `expected one of ${zoneCodes}`
      : `${getProviderCountryName(country.code)} has no bidding zone`,
  );
}

/** The start of the first Central European month that begins at or after `instantMs`. */
function roundUpToMonth(instantMs: number): number {
  return getMarketDayStart(`${addMonths(getMonth(getMarketDate(instantMs - 1)), 1)}-01`);
}

function resolveSpan({ from, to, step }: z.output<typeof parameters>, nowMs: number): TimeSpan {
  const dayCounts = DAY_COUNTS[step];
  const endMs = parseEnd(to ?? addDays(getMarketDate(nowMs), 1));
  const startMs = parseStart(from ?? addDays(getMarketDate(endMs), -dayCounts.default));
  if (startMs >= endMs) throw createParameterProblem('from', 'expected a time before "to"');
  // The autumn clock change adds an hour.
  if (endMs - startMs > dayCounts.max * DAY_MS + HOUR_MS) {
    throw createParameterProblem(
      'from',
      `expected at most ${dayCounts.max} days up to "to" with step=${step}`,
    );
  }
  return { startMs: step === 'month' && !from ? roundUpToMonth(startMs) : startMs, endMs };
}

export const pricesRoute = defineDataRoute({
  path: '/prices',
  summary: 'Day-ahead electricity prices',
  description: `Wholesale prices in EUR/MWh, before taxes. At most ${DAY_COUNTS.interval.max} days, or 10 years with step=day or step=month.`,
  parameters,
  rowSchema: pricePointSchema,
  problems: { 403: 'The range has only prices that are not licensed for publication' },
  createQuery(query, { database, settings, nowMs }) {
    const { country, step } = query;
    const zone = resolveZone(getCountry(country), query.zone);
    const span = resolveSpan(query, nowMs);
    if (zone === null) return EMPTY_QUERY;
    const priceAccess = getPriceAccess(settings);
    return {
      topics: [getTopic('prices', zone)],
      expiry: query.to ? 'never' : 'market-day',
      feed: { dataset: 'prices', area: zone, date: getMarketDate(span.endMs - 1) },
      async read() {
        const result = await readPrices(database, { country, zone, span, step, priceAccess });
        if (!result.isWithheld) return result;
        const openSources = await readNormallyOpenSources(
          database,
          [zone],
          span,
          priceAccess.withheldProviders,
        );
        throw openSources.length > 0
          ? new HttpProblem(
              503,
              `The open source of prices for zone ${zone} has not delivered this range. See /sources.`,
            )
          : new HttpProblem(403, `Prices for zone ${zone} are not licensed for publication.`);
      },
    };
  },
});
