import { z } from 'zod';
import { halfYearSchema } from './fields';

/** Eurostat's average household electricity price, with all taxes. */
export const householdPriceSchema = z.object({
  country: z.string(),
  period: halfYearSchema,
  eurPerKWh: z.number(),
  estimated: z.boolean(),
});

export type HouseholdPrice = z.infer<typeof householdPriceSchema>;
