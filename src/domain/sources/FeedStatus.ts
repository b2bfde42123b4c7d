import { z } from 'zod';
import { instantSchema } from '../shared/fields';

export const feedStatusSchema = z.object({
  provider: z.string(),
  dataset: z.string(),
  credit: z.string(),
  licence: z.string(),
  state: z.enum(['ok', 'loading', 'failing', 'not-configured']),
  lastSuccessAt: instantSchema.nullable(),
  newestAt: instantSchema.nullable(),
  problem: z.string().nullable(),
});

export type FeedStatus = z.infer<typeof feedStatusSchema>;
