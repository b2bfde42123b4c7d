import { z } from 'zod';
import { gasStorageDaySchema } from '../../../src/domain/entities/GasStorageDay';
import { EU_AREA } from '../../../src/domain/places/areas';
import { getCountry } from '../../../src/domain/places/countries';
import { addDays, addYears } from '../../../src/domain/time/calendar';
import { getMarketDate } from '../../../src/domain/time/marketTime';
import { createParameterProblem } from '../api/HttpProblem';
import { readGasStorage } from '../store/readGasStorage';
import { defineDataRoute, EMPTY_QUERY } from './DataRoute';
import { areaParameter, dateParameter } from './parameters';

const DEFAULT_DAY_COUNT = 30;
const MAX_YEAR_COUNT = 10;

export const gasRoute = defineDataRoute({
  path: '/gas',
  summary: 'Gas storage',
  description: `Underground storage per gas day, which runs from 06:00 Central European time. At most ${MAX_YEAR_COUNT} years.`,
  parameters: z.object({
    area: areaParameter,
    from: dateParameter
      .optional()
      .describe(`The first gas day. Defaults to ${DEFAULT_DAY_COUNT} days before the last`),
    to: dateParameter.optional().describe('The last gas day. Defaults to today'),
  }),
  rowSchema: gasStorageDaySchema,
  createQuery({ area, ...range }, { database, nowMs }) {
    const to = range.to ?? getMarketDate(nowMs);
    const from = range.from ?? addDays(to, -DEFAULT_DAY_COUNT);
    if (from > to) throw createParameterProblem('from', 'expected a date on or before "to"');
    if (from < addYears(to, -MAX_YEAR_COUNT)) {
      throw createParameterProblem('from', `expected at most ${MAX_YEAR_COUNT} years up to "to"`);
    }
    if (area !== EU_AREA && !getCountry(area).hasStorage) return EMPTY_QUERY;
    return {
      topics: ['gas'],
      feed: { dataset: 'gas', area, date: to },
      read: () => readGasStorage(database, { area, from, to }),
    };
  },
});
