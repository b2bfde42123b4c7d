import { z } from 'zod';
import { dateSchema, instantSchema, measureSchema } from '../shared/fields';

export const flowKindSchema = z.enum(['power', 'gas']);

export const flowSchema = z.object({
  kind: flowKindSchema,
  fromArea: z.string(),
  toArea: z.string(),
  date: dateSchema,
  value: measureSchema,
  unit: z.enum(['MW', 'GWh/d']),
  pointId: z.string().nullable(),
  minutes: measureSchema.optional(),
  /** The cut-off of a running power day: the instant at which all its values end. */
  until: instantSchema.optional(),
});

export type FlowKind = z.infer<typeof flowKindSchema>;
export type Flow = z.infer<typeof flowSchema>;
