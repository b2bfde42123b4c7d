import { z } from 'zod';
import { fuelPriceSchema } from '../../../../src/domain/fuel/FuelPrice';
import { hasFuelPrices } from '../../../../src/domain/places/areas';
import { readFuel } from './fuelStore';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { areaParameter, dateParameter } from '../../api/parameters';

export const fuelRoute = defineDataRoute({
  path: '/fuel',
  summary: 'Petrol and diesel prices',
  description:
    'Weekly pump prices in EUR/L with taxes. EU is the average. Only member states are covered.',
  parameters: z.object({
    country: areaParameter,
    from: dateParameter.optional().describe('The first date. Defaults to five years ago'),
  }),
  rowSchema: fuelPriceSchema,
  createQuery({ country, from }, { database, nowMs }) {
    if (!hasFuelPrices(country)) return EMPTY_QUERY;
    return {
      topics: ['fuel'],
      expiry: from ? 'never' : 'market-day',
      feed: { dataset: 'fuel' },
      read: () => readFuel(database, { country, from, nowMs }),
    };
  },
});
