import { least } from 'd3-array';
import type { Coordinates } from '../../domain/places/Country';
import { getDistance, projectPosition } from './mercator';

/** Spots in open water, from which the lines to nearby LNG terminals are drawn. */
const APPROACHES: Record<string, Coordinates> = {
  'Northern Baltic': { lat: 59.0, lon: 20.6 },
  'Central Baltic': { lat: 56.2, lon: 18.6 },
  'Bornholm Basin': { lat: 55.5, lon: 16.2 },
  'German Bight': { lat: 54.9, lon: 5.2 },
  'Southern North Sea': { lat: 53.6, lon: 2.6 },
  'English Channel': { lat: 50.0, lon: -2.6 },
  'Bay of Biscay': { lat: 45.5, lon: -4.6 },
  'Off Galicia': { lat: 45.1, lon: -9.6 },
  'Gulf of Cádiz': { lat: 35.8, lon: -9.8 },
  'Balearic Sea': { lat: 40.3, lon: 4.9 },
  'Algerian Basin': { lat: 37.9, lon: 2.0 },
  'Ligurian Sea': { lat: 42.0, lon: 7.2 },
  'Adriatic Sea': { lat: 43.3, lon: 15.0 },
  'Aegean Sea': { lat: 38.5, lon: 25.3 },
};

export function getLngApproach(terminal: Coordinates): Coordinates {
  const terminalPoint = projectPosition(terminal);
  return least(Object.values(APPROACHES), (approach) =>
    getDistance(projectPosition(approach), terminalPoint),
  )!;
}
