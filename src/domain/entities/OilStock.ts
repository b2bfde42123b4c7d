import { z } from 'zod';
import { measureSchema, monthSchema } from './fields';

export const oilStockSchema = z.object({
  country: z.string(),
  period: monthSchema,
  thousandTonnes: measureSchema,
  emergencyDays: measureSchema,
});

export type OilStock = z.infer<typeof oilStockSchema>;
