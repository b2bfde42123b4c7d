import { z } from 'zod';
import { dateSchema, measureSchema } from '../shared/fields';

export const fuelPriceSchema = z.object({
  country: z.string(),
  weekDate: dateSchema,
  petrolEurPerL: measureSchema,
  dieselEurPerL: measureSchema,
});

export type FuelPrice = z.infer<typeof fuelPriceSchema>;
