import path from 'node:path';
import { facilitySchema, type Facility } from '../../../../src/domain/reserves/Facility';
import { loadBundledTable } from '../shared/bundledTable';

const portSchema = facilitySchema.pick({
  id: true,
  name: true,
  country: true,
  lat: true,
  lon: true,
});

/**
 * Main oil ports. Names and positions: NGA World Port Index (public domain). Which ports count as
 * main ones is model-labelled. No official source gives a port's operator, capacity or stock.
 */
export const OIL_TERMINALS: Facility[] = loadBundledTable(
  path.join(__dirname, 'oilTerminals.csv'),
  portSchema,
).map((port) => ({
  ...port,
  kind: 'oil_terminal',
  operator: null,
  capacity: null,
  capacityUnit: 'kt',
  level: null,
  levelDate: null,
}));
