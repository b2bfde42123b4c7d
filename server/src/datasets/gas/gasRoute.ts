import { z } from 'zod';
import { gasStorageDaySchema } from '../../../../src/domain/gas/GasStorageDay';
import { hasGasStorage } from '../../../../src/domain/places/areas';
import { SUPPLY_WINDOW_DAYS } from '../../../../src/domain/gas/daysOfSupply';
import { addYears, type DateRange } from '../../../../src/domain/time/calendar';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { createParameterProblem } from '../../api/HttpProblem';
import { readGasStorage, readRecentGasStorage } from './readGasStorage';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { areaParameter, dateParameter } from '../../api/parameters';

const MAX_YEAR_COUNT = 10;

function assertValidRange({ from, to }: DateRange): void {
  if (from > to) throw createParameterProblem('from', 'expected a date on or before "to"');
  if (from < addYears(to, -MAX_YEAR_COUNT)) {
    throw createParameterProblem('from', `expected at most ${MAX_YEAR_COUNT} years up to "to"`);
  }
}

export const gasRoute = defineDataRoute({
  path: '/gas',
  summary: 'Gas storage',
  description: `Underground storage per gas day, which runs from 06:00 Central European time. At most ${MAX_YEAR_COUNT} years.`,
  parameters: z.object({
    area: areaParameter,
    from: dateParameter
      .optional()
      .describe(`The first gas day. Without it, the newest ${SUPPLY_WINDOW_DAYS} days`),
    to: dateParameter.optional().describe('The last gas day. Defaults to today'),
  }),
  rowSchema: gasStorageDaySchema,
  createQuery({ area, from, to: requestedTo }, { database, nowMs }) {
    const to = requestedTo ?? getMarketDate(nowMs);
    if (from) assertValidRange({ from, to });
    if (!hasGasStorage(area)) return EMPTY_QUERY;
    return {
      topics: ['gas', 'gas-consumption'],
      expiry: requestedTo ? 'never' : 'market-day',
      feed: { dataset: 'gas', area, date: to },
      read: () =>
        from
          ? readGasStorage(database, { area, from, to })
          : readRecentGasStorage(database, { area, to }),
    };
  },
});
