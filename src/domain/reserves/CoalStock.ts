import { z } from 'zod';
import { measureSchema, monthSchema } from '../shared/fields';

export const coalFuelSchema = z.enum(['hard', 'brown']);

export const coalStockSchema = z.object({
  country: z.string(),
  period: monthSchema,
  thousandTonnes: measureSchema,
  daysCover: measureSchema,
  fuels: z.array(coalFuelSchema).optional(),
  stockEstimated: z.boolean().optional(),
  coverEstimated: z.boolean().optional(),
  /** The dividend of `daysCover`: the stock of the fuels whose deliveries are reported. */
  coverThousandTonnes: measureSchema.optional(),
  /** The divisor of `daysCover`: the mean deliveries of those fuels. */
  deliveriesThousandTonnesPerDay: measureSchema.optional(),
});

export type CoalFuel = z.infer<typeof coalFuelSchema>;
export type CoalStock = z.infer<typeof coalStockSchema>;
