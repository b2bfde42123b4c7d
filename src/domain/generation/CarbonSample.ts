import { z } from 'zod';
import { instantSchema, measureSchema } from '../shared/fields';
import { generationSampleSchema } from './GenerationSample';

const { incomplete, incompleteReason, incompleteMinutes } = generationSampleSchema.shape;

export const carbonSampleSchema = z.object({
  country: z.string(),
  timestamp: instantSchema,
  gPerKWh: measureSchema.describe('Estimated life-cycle g CO2-eq per kWh generated in the country'),
  minutes: z.number().positive(),
  countedMw: z
    .number()
    .optional()
    .describe('Mean generation without `other`. Weight rows by this times `minutes`'),
  otherPct: z.number().optional().describe('The share of generation that is left out as `other`'),
  incomplete,
  incompleteReason,
  incompleteMinutes,
});

export type CarbonSample = z.infer<typeof carbonSampleSchema>;
