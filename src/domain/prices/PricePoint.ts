import { z } from 'zod';
import { instantSchema, measureSchema } from '../shared/fields';

export const pricePointSchema = z.object({
  country: z.string(),
  start: instantSchema,
  eurPerMWh: measureSchema,
  zone: z.string().optional(),
  minutes: z.number().positive().optional(),
});

export type PricePoint = z.infer<typeof pricePointSchema>;
