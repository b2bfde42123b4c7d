import { z } from 'zod';
import { flowKindSchema, flowSchema, type FlowKind } from '../../../../src/domain/flows/Flow';
import { GAS_POINTS } from '../../../../src/domain/places/gasPoints';
import { POWER_BORDERS } from '../../../../src/domain/places/powerBorders';
import { POWER_PROVIDERS } from '../../../../src/domain/sources/providerPreference';
import { addDays, countDaysBetween, type DateRange } from '../../../../src/domain/time/calendar';
import { getGasDay } from '../../../../src/domain/time/marketTime';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { createParameterProblem } from '../../api/HttpProblem';
import { countryParameter, createChoiceParameter, dateParameter } from '../../api/parameters';
import { getTopic } from '../changes';
import { readFlowRange } from './readFlowRange';
import { getRunningDate, readFlows } from './readFlows';

const DAY_EXPIRIES = { power: 'market-day', gas: 'gas-day' } as const;

const MAX_DAY_COUNT = 92;
const MAX_COUNTRY_DAY_COUNT = 400;

const parameters = z.object({
  kind: createChoiceParameter(flowKindSchema.options),
  country: countryParameter.optional().describe("Only this country's borders"),
  date: dateParameter
    .optional()
    .describe(
      'A Central European day for power, or a gas day. Defaults to the newest complete day',
    ),
  from: dateParameter.optional().describe('The first day of a range, in place of date'),
  to: dateParameter.optional().describe("The range's last day. Defaults to the last ended day"),
});

/** Null for a request of one day. */
function resolveRange(
  { kind, country, date, from, to }: z.output<typeof parameters>,
  nowMs: number,
): DateRange | null {
  if (!from && !to) return null;
  if (date) throw createParameterProblem('date', 'expected either "date", or "from" and "to"');
  if (!from) throw createParameterProblem('from', 'expected a date, since "to" is given');

  const range = { from, to: to ?? addDays(getRunningDate(kind, nowMs), -1) };
  if (from > range.to) {
    throw createParameterProblem('from', `expected a date on or before "to" (${range.to})`);
  }
  if (countDaysBetween(from, range.to) >= (country ? MAX_COUNTRY_DAY_COUNT : MAX_DAY_COUNT)) {
    throw createParameterProblem(
      'from',
      `expected at most ${MAX_DAY_COUNT} days up to "to", or ${MAX_COUNTRY_DAY_COUNT} with "country"`,
    );
  }
  return range;
}

function hasBorder(kind: FlowKind, country: string): boolean {
  const borders = kind === 'power' ? POWER_BORDERS : GAS_POINTS;
  return borders.some(({ areaA, areaB }) => areaA === country || areaB === country);
}

export const flowsRoute = defineDataRoute({
  path: '/flows',
  summary: 'Cross-border flows',
  description: `Physical flows, a row per day and direction: mean MW over \`minutes\` for power, and GWh/d for gas. A required border with no data has a null value, and a day with no data has no rows. \`fromArea\` is LNG for gas that arrives by ship. At most ${MAX_DAY_COUNT} days, or ${MAX_COUNTRY_DAY_COUNT} with a country.`,
  parameters,
  rowSchema: flowSchema,
  createQuery(query, { database, nowMs }) {
    const { kind, country, date } = query;
    const range = resolveRange(query, nowMs);
    if (country && !hasBorder(kind, country)) return EMPTY_QUERY;
    const requestedEnd = query.to ?? date;
    return {
      topics: [getTopic('flows', kind)],
      // A date before the running gas day has also ended as a market day.
      expiry: requestedEnd && requestedEnd < getGasDay(nowMs) ? 'never' : DAY_EXPIRIES[kind],
      feed: {
        dataset: 'flows',
        providers: kind === 'power' ? POWER_PROVIDERS : ['entsog'],
        date: range?.to ?? date,
      },
      read: () =>
        range
          ? readFlowRange(database, { kind, country, nowMs, ...range })
          : readFlows(database, { kind, country, date, nowMs }),
    };
  },
});
