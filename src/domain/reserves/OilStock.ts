import { z } from 'zod';
import { measureSchema, monthSchema } from '../shared/fields';

export const oilStockSchema = z.object({
  country: z.string(),
  period: monthSchema,
  thousandTonnes: measureSchema,
  emergencyDays: measureSchema,
  stockEstimated: z.boolean().optional(),
  coverEstimated: z.boolean().optional(),
});

export type OilStock = z.infer<typeof oilStockSchema>;
