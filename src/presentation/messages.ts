// Wording that several screens and cards share.
import type { Country } from '../domain/places/Country';
import { MAX_PINNED_COUNTRIES } from '../domain/preferences/Preferences';
import { getAreaName, getAreaPhrase, hasFuelPrices, hasGasStorage } from '../domain/places/areas';

export const OFFLINE_EMPTY_MESSAGE = 'No data yet, connect to load';
export const SOURCE_UNAVAILABLE_MESSAGE = 'Source unavailable';
export const WITHHELD_PRICE_MESSAGE =
  'The exchange price for this zone is not licensed for publication.';

export function getNoPriceMessage(country: Country): string {
  return country.biddingZone === null
    ? `No day-ahead exchange price is published for ${getAreaPhrase(country.code)}.`
    : 'No prices have been published for this period.';
}

export function getNoGenerationMessage(country: Country): string {
  return country.hasGeneration
    ? 'No generation has been reported.'
    : `No official source reports generation for ${getAreaPhrase(country.code)}.`;
}

export function getNoStorageMessage(area: string): string {
  return hasGasStorage(area)
    ? 'No storage level has been reported.'
    : `${getAreaName(area)} has no underground gas storage.`;
}

export function getNoFuelMessage(area: string): string {
  return hasFuelPrices(area)
    ? 'No fuel prices have been reported.'
    : 'The EU Oil Bulletin covers member states only.';
}

export const PIN_LIMIT_MESSAGE = `You have reached the limit of ${MAX_PINNED_COUNTRIES} pinned countries.`;
