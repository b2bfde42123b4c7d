import { z } from 'zod';
import { instantSchema, measureSchema } from '../shared/fields';

export const forecastSampleSchema = z.object({
  country: z.string(),
  timestamp: instantSchema,
  renewablePctOfLoad: measureSchema.describe('Renewable generation over load. It can pass 100'),
  minutes: z.number().positive(),
  issuedAt: instantSchema.describe('When this forecast was first received from the provider'),
});

export type ForecastSample = z.infer<typeof forecastSampleSchema>;
