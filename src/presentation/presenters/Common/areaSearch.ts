import { getAreaName, getEnglishAreaName } from '../../i18n/placeNames';

/** Other names that people type. They are matched, and never displayed. */
const SEARCH_ALIASES: Record<string, string[]> = {
  CZ: ['Czech Republic'],
  EU: ['European Union'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland', 'The Netherlands'],
  SK: ['Slovak Republic'],
};

/** Every name by which a search finds an area, for `matchesSearch`. */
export function listAreaSearchFields(code: string): string[] {
  return [getAreaName(code), getEnglishAreaName(code), code, ...(SEARCH_ALIASES[code] ?? [])];
}
