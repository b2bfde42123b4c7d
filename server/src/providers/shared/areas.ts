import { findArea, findZone } from '../../../../src/domain/places/areas';
import { COUNTRIES, findCountry } from '../../../../src/domain/places/countries';
import { ProviderError } from '../ProviderError';
import { PROVIDER_COUNTRY_NAMES } from './countryNames';
import { normalizeLabel, quoteText } from './text';

export const ZONE_CODES: readonly string[] = [
  ...new Set(COUNTRIES.flatMap((country) => country.zones.map((zone) => zone.code))),
];

export const GENERATION_COUNTRY_CODES: readonly string[] = COUNTRIES.filter(
  (country) => country.hasGeneration,
).map((country) => country.code);

const CODES_BY_NAME = new Map(
  Object.entries(PROVIDER_COUNTRY_NAMES).flatMap(([code, names]) =>
    names.map((name) => [normalizeLabel(name), code]),
  ),
);

/** Looks up a country's English name, in any letter case and spacing. */
export function findCountryCodeByName(name: string): string | undefined {
  return CODES_BY_NAME.get(normalizeLabel(name));
}

/** Accepts a zone code, or the code of a country with one zone, in any letter case. */
export function parseZoneCode(area: string): string {
  const zoneCode = ZONE_CODES.find((code) => code.toUpperCase() === area.toUpperCase());
  if (zoneCode) return zoneCode;

  const zoneCodes = findCountry(area)?.zones.map((zone) => zone.code) ?? [];
  if (zoneCodes.length > 1) {
    const message = `${quoteText(area)} has several bidding zones: name one of ${zoneCodes.join(', ')}`;
    throw new ProviderError('permanent', message);
  }
  if (zoneCodes[0]) return zoneCodes[0];
  throw new ProviderError('permanent', `Unsupported bidding zone ${quoteText(area)}`);
}

/** Accepts a supported country's code in any letter case. The zone DE-LU stands for Germany. */
export function parseCountryCode(area: string): string {
  const country = findCountry(area.toUpperCase() === 'DE-LU' ? 'DE' : area);
  if (country) return country.code;
  throw new ProviderError('permanent', `${quoteText(area)} is not a supported country`);
}

/** The country of a zone code or country code, in any letter case. Includes the neighbours. */
export function findCountryCodeOfArea(area: string): string | undefined {
  const country = findArea(area.toUpperCase()) ?? COUNTRIES.find((each) => findZone(each, area));
  return country?.code;
}

export function createWrongAreaError(statedArea: string, expectedArea: string): ProviderError {
  return new ProviderError('transient', `The response is for ${statedArea}, not ${expectedArea}`);
}

/** The area that the response states, which must agree with `target` when both are known. */
export function resolveArea(
  statedArea: string | undefined,
  target: string | undefined,
  parseCode: (area: string) => string,
): string {
  const statedCode = statedArea ? parseCode(statedArea) : undefined;
  const code = target ? parseCode(target) : statedCode;
  if (!code)
    throw new ProviderError('permanent', 'The response does not name its area: pass --area');
  if (statedCode && statedCode !== code) throw createWrongAreaError(statedCode, code);
  return code;
}
