import { getTargetStatus, NO_STORAGE_STATUS, type TargetStatus } from './storageTarget';
import { hasGasStorage } from '../places/areas';
import { findCountry } from '../places/countries';
import type { OverviewRow } from '../ranking/OverviewRow';
import { rankCountries } from '../ranking/ranking';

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

export interface StorageComparison {
  /** The gas day that most countries share. */
  gasDay: string;
  countries: CountryStorage[];
}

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

/** By name, or highest first with those that cannot be compared last. */
export function sortCountryStorage(
  countries: readonly CountryStorage[],
  sortKey: StorageSortKey,
  compareByName: (firstCode: string, secondCode: string) => number,
): CountryStorage[] {
  const byName = [...countries].sort((a, b) => compareByName(a.country, b.country));
  if (sortKey === 'name') return byName;

  const isRanked = (storage: CountryStorage): boolean =>
    storage.isComparable && storage[sortKey] !== null;
  const ranked = byName.filter(isRanked).sort((a, b) => b[sortKey]! - a[sortKey]!);
  return [...ranked, ...byName.filter((storage) => !isRanked(storage))];
}
