import { z } from 'zod';
import { coalStockSchema } from '../../../../src/domain/reserves/CoalStock';
import { oilStockSchema } from '../../../../src/domain/reserves/OilStock';
import { readCoal } from './coalStore';
import { readOil } from '../oil/oilStore';
import { defineDataRoute } from '../../api/DataRoute';
import { areaParameter } from '../../api/parameters';

const parameters = z.object({
  country: areaParameter
    .optional()
    .describe("Selects five years of one country. Without it, each country's last twelve months"),
});

export const coalRoute = defineDataRoute({
  path: '/coal',
  summary: 'Coal stocks',
  description:
    'Hard plus brown coal at the end of each month. `fuels` lists those that are counted.',
  parameters,
  rowSchema: coalStockSchema,
  createQuery: ({ country }, { database }) => ({
    topics: ['coal'],
    expiry: 'never',
    feed: { dataset: 'coal' },
    read: () => readCoal(database, { country }),
  }),
});

export const oilRoute = defineDataRoute({
  path: '/oil',
  summary: 'Oil stocks',
  description:
    'National stocks and days of emergency cover per month. The two measures end in different months.',
  parameters,
  rowSchema: oilStockSchema,
  createQuery: ({ country }, { database }) => ({
    topics: ['oil'],
    expiry: 'never',
    feed: { dataset: 'oil' },
    read: () => readOil(database, { country }),
  }),
});
