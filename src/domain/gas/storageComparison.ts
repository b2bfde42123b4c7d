import { hasGasStorage } from '../places/areas';
import { findCountry } from '../places/countries';
import type { OverviewRow } from '../ranking/OverviewRow';
import { rankCountries } from '../ranking/ranking';
import { getTargetStatus, NO_STORAGE_STATUS, type TargetStatus } from './storageTarget';

export interface CountryStorage {
  country: string;
  gasDay: string | null;
  fullPct: number | null;
  gasInStorageTWh: number | null;
  pointsVsYearAgo: number | null;
  isEstimate: boolean;
  /** False where the fill is missing, or its gas day is too far from the others' to compare. */
  isComparable: boolean;
  /** Null where a country with storage has reported no fill. */
  status: TargetStatus | null;
}

export type StorageSortKey = 'name' | 'fullPct' | 'gasInStorageTWh' | 'pointsVsYearAgo';

export interface StorageSort {
  key: StorageSortKey;
  isAscending: boolean;
}

export interface StorageComparison {
  /** The gas day that most countries share. */
  gasDay: string;
  countries: CountryStorage[];
}

const SHORT_LIST_LENGTH = 5;

function getRowStatus(row: OverviewRow): TargetStatus | null {
  if (!hasGasStorage(row.country)) return NO_STORAGE_STATUS;

  const { value: fullPct, period: gasDay } = row.gasFill;
  if (fullPct === null || gasDay === null) return null;
  return getTargetStatus({
    gasDay,
    fullPct,
    gasInStorageTWh: row.gasInStorage.value,
    yearlyUseTWh: row.gasYearlyUse.value,
    reachedOn: row.gasTargetReached.period,
  });
}

/** The member states among `rows`. Null if none has a fill. */
export function getStorageComparison(rows: readonly OverviewRow[]): StorageComparison | null {
  const countries = rows
    .filter((row) => findCountry(row.country)?.isEU)
    .map((row) => ({
      country: row.country,
      gasDay: row.gasFill.period,
      fullPct: row.gasFill.value,
      gasInStorageTWh: row.gasInStorage.value,
      pointsVsYearAgo: row.gasFillVsYearAgo.value,
      isEstimate: row.gasFill.estimate,
      isComparable: row.gasFill.reason === null,
      status: getRowStatus(row),
    }));
  const gasDay = rankCountries(rows, 'gasFill').period;
  return gasDay === null ? null : { gasDay, countries };
}

/** The same key reverses the order. Another starts with A, or with the highest value. */
export function getNextStorageSort(current: StorageSort, key: StorageSortKey): StorageSort {
  return { key, isAscending: key === current.key ? !current.isAscending : key === 'name' };
}

/** In either direction, a missing value follows the others, and old or missing data comes last. */
export function sortCountryStorage(
  countries: readonly CountryStorage[],
  { key, isAscending }: StorageSort,
  compareByName: (firstCode: string, secondCode: string) => number,
): CountryStorage[] {
  const byName = [...countries].sort((a, b) => compareByName(a.country, b.country));
  const comparable = byName.filter((storage) => storage.isComparable);
  const others = byName.filter((storage) => !storage.isComparable);
  if (key === 'name') return [...(isAscending ? comparable : comparable.reverse()), ...others];

  const direction = isAscending ? 1 : -1;
  const ranked = comparable
    .filter((storage) => storage[key] !== null)
    .sort((a, b) => direction * (a[key]! - b[key]!));
  return [...ranked, ...comparable.filter((storage) => storage[key] === null), ...others];
}

/** Of the countries with storage, keeps the first five and `keptCodes`. The others have no row. */
export function shortenCountryStorage(
  sortedCountries: readonly CountryStorage[],
  keptCodes: readonly string[],
): CountryStorage[] {
  const omitted = sortedCountries
    .filter(({ country }) => hasGasStorage(country))
    .slice(SHORT_LIST_LENGTH)
    .filter(({ country }) => !keptCodes.includes(country));
  return sortedCountries.filter((storage) => !omitted.includes(storage));
}
