import { z } from 'zod';
import { instantSchema } from './fields';

export const cacheEntrySchema = z.object({
  key: z.string(),
  fetchedAt: instantSchema,
  payload: z.unknown(),
  /** Comma-separated data source ids. */
  source: z.string(),
});

export type CacheEntry = z.infer<typeof cacheEntrySchema>;
