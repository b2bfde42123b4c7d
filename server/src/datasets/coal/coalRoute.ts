import { coalStockSchema } from '../../../../src/domain/reserves/CoalStock';
import { readCoal } from './coalStore';
import { defineDataRoute } from '../../api/DataRoute';
import { stockParameters } from '../shared/stockQuery';

export const coalRoute = defineDataRoute({
  path: '/coal',
  summary: 'Coal stocks',
  description:
    'Hard plus brown coal at the end of each month. `fuels` lists those that are counted.',
  parameters: stockParameters,
  rowSchema: coalStockSchema,
  createQuery: ({ country }, { database }) => ({
    topics: ['coal'],
    expiry: 'never',
    feed: { dataset: 'coal' },
    read: () => readCoal(database, { country }),
  }),
});
