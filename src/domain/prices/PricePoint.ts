import { z } from 'zod';
import { instantSchema, measureSchema } from '../shared/fields';

export const pricePointSchema = z.object({
  country: z.string(),
  start: instantSchema,
  eurPerMWh: measureSchema,
  zone: z.string().optional(),
  minutes: z.number().positive().optional(),
  /** The next three come with `step=day` or `step=month`, over the auction's own intervals. */
  minEurPerMWh: z.number().optional(),
  maxEurPerMWh: z.number().optional(),
  /** The time priced below 0. */
  negativeMinutes: z.number().nonnegative().optional(),
});

export type PricePoint = z.infer<typeof pricePointSchema>;
