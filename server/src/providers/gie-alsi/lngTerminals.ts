import path from 'node:path';
import { z } from 'zod';
import { facilitySchema } from '../../../../src/domain/reserves/Facility';
import { loadBundledTable } from '../shared/bundledTable';

const lngTerminalSchema = facilitySchema
  .pick({ id: true, name: true, country: true, lat: true, lon: true })
  .extend({ operator: z.string(), operatorEic: z.string() });

export type LngTerminal = z.infer<typeof lngTerminalSchema>;

/**
 * The open terminals, by country and name. `id` is the EIC. The `coordinateSource` column credits each
 * position to GIE ALSI, or to Global Energy Monitor's Global Gas Infrastructure Tracker (CC BY 4.0)
 * where ALSI's is missing or over 10 km off. The names of Hamina, Panigaglia and Stade are model-labelled.
 */
export const LNG_TERMINALS: readonly LngTerminal[] = loadBundledTable(
  path.join(__dirname, 'lngTerminals.csv'),
  lngTerminalSchema,
);
