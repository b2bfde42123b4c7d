import { z } from 'zod';
import { dateSchema, measureSchema } from '../shared/fields';

export const facilityKindSchema = z.enum(['gas_storage', 'oil_terminal', 'lng_terminal']);

/** `level` is in `capacityUnit`, like `capacity`. */
export const facilitySchema = z.object({
  id: z.string(),
  kind: facilityKindSchema,
  name: z.string(),
  operator: z.string().nullable(),
  country: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  capacity: measureSchema,
  capacityUnit: z.string(),
  level: measureSchema,
  levelDate: dateSchema.nullable(),
  pooled: z.boolean().optional(),
  estimated: z.boolean().optional(),
  /** What an LNG terminal sent into the grid on `levelDate`. */
  sendOutTWh: measureSchema.optional(),
});

export type FacilityKind = z.infer<typeof facilityKindSchema>;
export type Facility = z.infer<typeof facilitySchema>;
