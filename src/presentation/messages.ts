// Wording that several screens and cards share.
import { plural, t } from '@lingui/core/macro';
import { hasFuelPrices, hasGasStorage } from '../domain/places/areas';
import type { Country } from '../domain/places/Country';
import { MAX_PINNED_COUNTRIES } from '../domain/preferences/Preferences';
import { getAreaName } from './i18n/placeNames';

export function getOfflineEmptyMessage(): string {
  return t`No data yet, connect to load`;
}

export function getSourceUnavailableMessage(): string {
  return t({ message: 'Source unavailable', comment: 'A data provider cannot be reached' });
}

export function getNoPriceMessage(country: Country): string {
  const area = getAreaName(country.code);
  return country.biddingZone === null
    ? t`${area}: no day-ahead exchange price is published.`
    : t`No prices have been published for this period.`;
}

export function getNoGenerationMessage(country: Country): string {
  const area = getAreaName(country.code);
  return country.hasGeneration
    ? t`No generation has been reported.`
    : t`${area}: no official source reports generation.`;
}

export function getNoStorageMessage(areaCode: string): string {
  const area = getAreaName(areaCode);
  return hasGasStorage(areaCode)
    ? t`No storage level has been reported.`
    : t`${area}: no underground gas storage.`;
}

export function getNoFuelMessage(areaCode: string): string {
  return hasFuelPrices(areaCode)
    ? t`No fuel prices have been reported.`
    : t`The EU Oil Bulletin covers member states only.`;
}

export function getPinLimitMessage(): string {
  const limit = MAX_PINNED_COUNTRIES;
  return plural(limit, {
    one: 'You have reached the limit of # pinned country.',
    other: 'You have reached the limit of # pinned countries.',
  });
}
