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
  /**
   * The countries, bidding zones or borders whose newest data is older than the provider's schedule
   * explains, or `all` for a feed that is not read by area. Servers before 2.0.0 omit it.
   */
  overdueAreas: z.array(z.string()).optional(),
});

export type FeedStatus = z.infer<typeof feedStatusSchema>;
