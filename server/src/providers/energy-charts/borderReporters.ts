// A border appears in the responses of both its countries. Only one of them, its reporter, is stored,
// so the result does not depend on the order in which responses arrive.
import { findCountry } from '../../../../src/domain/places/countries';
import { POWER_BORDERS, type PowerBorder } from '../../../../src/domain/places/powerBorders';

function countBorders(country: string): number {
  return POWER_BORDERS.filter(({ areaA, areaB }) => areaA === country || areaB === country).length;
}

/** The supported side with more borders, so that few requests cover all. `areaA` wins a tie. */
function getReporter({ areaA, areaB }: PowerBorder): string {
  if (!findCountry(areaA)) return areaB;
  if (!findCountry(areaB)) return areaA;
  return countBorders(areaB) > countBorders(areaA) ? areaB : areaA;
}

export const FLOW_REPORTERS: readonly string[] = [
  ...new Set(POWER_BORDERS.map(getReporter)),
].sort();

export function listReportedNeighbours(country: string): string[] {
  return POWER_BORDERS.filter((border) => getReporter(border) === country).map(
    ({ areaA, areaB }) => (areaA === country ? areaB : areaA),
  );
}
