import { z } from 'zod';
import { dateSchema, measureSchema } from '../shared/fields';

/** Until the day before, Russian gas also came through Ukraine, which no route counts. */
export const FIRST_GAS_IMPORT_DATE = '2025-01-01';

/** The length of the period whose shares are shown, and of the API's default range. */
export const RECENT_IMPORT_DAYS = 30;

export const gasRouteSchema = z.enum([
  'lng',
  'norway',
  'algeria',
  'libya',
  'uk',
  'russia-turkstream',
  'russia-other',
  'azerbaijan',
  'turkiye-mixed',
]);

export const gasImportStepSchema = z.enum(['day', 'month']);

/** The EU's imports by one route, on one gas day or in one month. */
export const gasImportSchema = z.object({
  route: gasRouteSchema,
  /** The gas day, or the first day of the month. */
  date: dateSchema,
  /** Null if none of the route's points reported. `uk` is net, and negative for an export. */
  gwhPerDay: measureSchema,
  /** A day: one of the route's major points is missing. A month: `days` is less than its length. */
  partial: z.boolean(),
  /** A month's days on which no route is partial. Every route's mean is over these same days. */
  days: z.number().int().optional(),
});

export type GasRoute = z.infer<typeof gasRouteSchema>;
export type GasImportStep = z.infer<typeof gasImportStepSchema>;
export type GasImport = z.infer<typeof gasImportSchema>;
