import { z } from 'zod';
import { fuelPriceSchema } from '../../../../src/domain/fuel/FuelPrice';
import { hasFuelPrices } from '../../../../src/domain/places/areas';
import { readFuel } from './fuelStore';
import { toReadResult } from '../shared/results';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { areaParameter, dateParameter } from '../../api/parameters';

export const fuelRoute = defineDataRoute({
  path: '/fuel',
  summary: 'Petrol and diesel prices',
  description:
    'Weekly pump prices in EUR/L with taxes, for the last five years. EU is the average. Only member states are covered.',
  parameters: z.object({
    country: areaParameter,
    from: dateParameter.optional().describe('Leaves out the weeks before this date'),
  }),
  rowSchema: fuelPriceSchema,
  createQuery({ country, from }, { database, nowMs }) {
    if (!hasFuelPrices(country)) return EMPTY_QUERY;
    return {
      topics: ['fuel'],
      feed: { dataset: 'fuel' },
      async read() {
        const { rows, sources } = await readFuel(database, { country, nowMs });
        return toReadResult(from ? rows.filter(({ weekDate }) => weekDate >= from) : rows, sources);
      },
    };
  },
});
