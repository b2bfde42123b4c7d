import { z } from 'zod';
import { dateSchema, measureSchema } from '../shared/fields';

export const consumptionBasisSchema = z.enum(['measured', 'last-year', 'annual']);

export const gasStorageDaySchema = z.object({
  area: z.string(),
  gasDay: dateSchema,
  gasInStorageTWh: measureSchema,
  workingGasVolumeTWh: measureSchema,
  fullPct: measureSchema,
  injectionTWh: measureSchema,
  withdrawalTWh: measureSchema,
  consumptionTWhPerDay: measureSchema,
  estimated: z.boolean().optional(),
  consumptionBasis: consumptionBasisSchema.nullish(),
  yearlyUseTWh: measureSchema.optional(),
  fullPctYearAgo: measureSchema.optional(),
});

export type ConsumptionBasis = z.infer<typeof consumptionBasisSchema>;
export type GasStorageDay = z.infer<typeof gasStorageDaySchema>;
