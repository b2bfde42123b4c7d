import { z } from 'zod';
import { exchangeRateSchema } from '../../../../src/domain/money/ExchangeRate';
import { defineDataRoute } from '../../api/DataRoute';
import { createChoiceParameter } from '../../api/parameters';
import { RATE_RANGES } from './rateCurrencies';
import { readRates, SERVED_DAY_COUNT } from './rateStore';

export const ratesRoute = defineDataRoute({
  path: '/rates',
  summary: 'Euro exchange rates',
  description: `The ECB's reference rates of the newest ${SERVED_DAY_COUNT} days, in units per euro. Weekends and the ECB's holidays have none.`,
  parameters: z.object({
    currency: createChoiceParameter([...RATE_RANGES.keys()])
      .optional()
      .describe('Defaults to every currency'),
  }),
  rowSchema: exchangeRateSchema,
  createQuery: ({ currency }, { database }) => ({
    topics: ['rates'],
    expiry: 'never',
    feed: { dataset: 'rates' },
    read: () => readRates(database, currency),
  }),
});
