import { z } from 'zod';
import { instantSchema, measureSchema } from '../shared/fields';

export const loadSampleSchema = z.object({
  country: z.string(),
  timestamp: instantSchema,
  mw: measureSchema.describe('Mean demand on the grid'),
  minutes: z.number().positive().describe('The reported time that the mean covers'),
});

export type LoadSample = z.infer<typeof loadSampleSchema>;
