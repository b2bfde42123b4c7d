import siteAliases from './siteAliases.json';
import type { Reserve } from '../../../domain/reserves/Reserve';
import { listAreaSearchFields } from '../Common/areaSearch';

/**
 * The sources spell a place in English, in its own language or in neither. Each key is a part of a
 * stored name, with the place's other names and the city that the port serves. None is displayed.
 */
const SITE_ALIASES = Object.entries(siteAliases);

/** Every name by which a search finds a reserve, for `matchesSearch`. */
export function listReserveSearchFields(reserve: Reserve): (string | null)[] {
  const areaFields = listAreaSearchFields(reserve.country);
  if (!('facility' in reserve)) return areaFields;
  const { name, operator } = reserve.facility;
  const aliases = SITE_ALIASES.flatMap(([part, names]) => (name.includes(part) ? names : []));
  return [...areaFields, name, operator, ...aliases];
}
