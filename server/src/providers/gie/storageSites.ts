import path from 'node:path';
import { z } from 'zod';
import { loadBundledTable } from '../shared/bundledTable';

const storageSiteSchema = z.object({
  eic: z.string(),
  operator: z.string(),
  lat: z.number(),
  lon: z.number(),
  pooled: z.boolean(),
});

export type StorageSite = z.infer<typeof storageSiteSchema>;

/**
 * What AGSI rows can lack. The `coordinateSource` column credits each position to GIE AGSI+,
 * SciGRID_gas (DLR, CC BY 4.0) or GeoNames (CC BY 4.0), or marks it as model-estimated.
 */
const STORAGE_SITES = loadBundledTable(path.join(__dirname, 'storageSites.csv'), storageSiteSchema);

const STORAGE_SITES_BY_EIC = new Map(STORAGE_SITES.map((site) => [site.eic, site]));

export function findStorageSite(eic: string): StorageSite | undefined {
  return STORAGE_SITES_BY_EIC.get(eic);
}
