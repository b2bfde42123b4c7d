import { oilStockSchema } from '../../../../src/domain/reserves/OilStock';
import { readOil } from './oilStore';
import { defineDataRoute } from '../../api/DataRoute';
import { stockParameters } from '../shared/stockQuery';

export const oilRoute = defineDataRoute({
  path: '/oil',
  summary: 'Oil stocks',
  description:
    'National stocks and days of emergency cover per month. The two measures end in different months.',
  parameters: stockParameters,
  rowSchema: oilStockSchema,
  createQuery: ({ country }, { database }) => ({
    topics: ['oil'],
    expiry: 'never',
    feed: { dataset: 'oil' },
    read: () => readOil(database, { country }),
  }),
});
