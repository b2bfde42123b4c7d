import { z } from 'zod';
import { dateSchema } from '../shared/fields';

/** One of the ECB's euro reference rates. Weekends and the ECB's holidays have none. */
export const exchangeRateSchema = z.object({
  date: dateSchema,
  /** An ISO 4217 code. */
  currency: z.string(),
  /** Units of `currency` for one euro. */
  perEuro: z.number().positive(),
});

export type ExchangeRate = z.infer<typeof exchangeRateSchema>;
