import path from 'node:path';
import { z } from 'zod';
import { loadBundledTable } from '../../../server/src/providers/shared/bundledTable';

const facilitySchema = z.object({
  eic: z.string(),
  country: z.string(),
  capacityTWh: z.number(),
  name: z.string(),
});

export type SampleFacility = z.infer<typeof facilitySchema>;

/** The EU's entries in AGSI. Codes and names are real, and capacities are rough guesses. */
export const SAMPLE_FACILITIES = loadBundledTable(
  path.join(__dirname, 'storageFacilities.csv'),
  facilitySchema,
);
