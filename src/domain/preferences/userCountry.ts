import type { BiddingZone, Country } from '../places/Country';
import type { Preferences } from './Preferences';
import { findZone } from '../places/areas';
import { findCountry, getCountry } from '../places/countries';

const FALLBACK_COUNTRY_CODE = 'DE';

export interface UserCountry {
  country: Country;
  /** Whether neither the user nor the device named a supported country. */
  isFallback: boolean;
}

export interface ZoneChoice {
  /** Null where there is no day-ahead market. */
  zone: BiddingZone | null;
  /** Whether the country has several zones and the user has not chosen one. */
  isUndecided: boolean;
}

export function resolveUserCountry(
  countryOverride: string | null,
  deviceRegion: string | null,
): UserCountry {
  const country = findCountry(countryOverride) ?? findCountry(deviceRegion);
  return { country: country ?? getCountry(FALLBACK_COUNTRY_CODE), isFallback: !country };
}

export function resolveZone(country: Country, chosenZones: Preferences['zones']): ZoneChoice {
  const chosenZone = findZone(country, chosenZones[country.code]);
  return {
    zone: chosenZone ?? findZone(country, country.biddingZone) ?? null,
    isUndecided: country.zones.length > 1 && !chosenZone,
  };
}
