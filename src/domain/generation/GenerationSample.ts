import { z } from 'zod';
import { instantSchema, measureSchema } from '../shared/fields';

export const ENERGY_SOURCES = [
  'solar',
  'wind_onshore',
  'wind_offshore',
  'hydro',
  'biomass',
  'nuclear',
  'gas',
  'coal',
  'lignite',
  'oil',
  'other',
] as const;

const INCOMPLETE_REASONS = [
  'unreported-source',
  'sudden-drop',
  'missing-series',
  'unknown-series',
] as const;

export const generationSampleSchema = z.object({
  country: z.string(),
  timestamp: instantSchema,
  source: z.enum(ENERGY_SOURCES),
  mw: measureSchema,
  minutes: z.number().positive().optional(),
  incomplete: z
    .boolean()
    .optional()
    .describe('Whether part of the generation may be unreported for over 10% of `minutes`'),
  // A reason that this release does not know must not invalidate the row.
  incompleteReason: z
    .enum(INCOMPLETE_REASONS)
    .optional()
    .catch(undefined)
    .describe('Present if `incomplete` is true'),
  incompleteMinutes: z
    .number()
    .positive()
    .optional()
    .describe('The part of `minutes` that is incomplete. Absent if there is none'),
  until: instantSchema
    .optional()
    .describe('Where the newest day of range=1y ends, if that is before midnight'),
});

export const GENERATION_RANGES = ['24h', '7d', '30d', '1y'] as const;

export const GENERATION_STEPS = ['hour', 'day', 'month'] as const;

export type EnergySource = (typeof ENERGY_SOURCES)[number];
export type IncompleteReason = (typeof INCOMPLETE_REASONS)[number];
export type GenerationRange = (typeof GENERATION_RANGES)[number];
export type GenerationStep = (typeof GENERATION_STEPS)[number];
export type GenerationSample = z.infer<typeof generationSampleSchema>;
