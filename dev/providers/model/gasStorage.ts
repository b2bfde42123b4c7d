import { sum } from 'd3-array';
import { EU_AREA } from '../../../src/domain/places/areas';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import { addDays } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { getMarketDate } from '../../../src/domain/time/marketTime';
import { OVERFULL_STORAGE_COUNTRY } from './anomalies';
import { YEARLY_GAS_USE_TWH } from './gasUse';
import { interpolateSmoothly } from './math';
import { createNoise, createRandomSequence, getRandomConstant } from './noise';
import type { SampleFacility } from './storageFacilities';

/** A gas day is published at 19:30 on the next day. */
const PUBLICATION_TIME_MS = 19.5 * HOUR_MS;

interface SampleStorageDay {
  levelTWh: number;
  capacityTWh: number;
  injectionTWh: number;
  withdrawalTWh: number;
}

/** `dayMs` is midnight UTC on the gas day's date. */
export type StorageModel = (dayMs: number) => SampleStorageDay;

export function getNewestStorageDay(nowMs: number): string {
  return addDays(getMarketDate(nowMs - PUBLICATION_TIME_MS), -1);
}

/** In TWh, for a country or the EU. */
export function getYearlyGasUse(area: string): number {
  if (area === EU_AREA) return sum(EU_COUNTRIES.map(({ code }) => getYearlyGasUse(code)));
  return YEARLY_GAS_USE_TWH[area] ?? 0;
}

function sumStorageDays(days: SampleStorageDay[]): SampleStorageDay {
  return {
    levelTWh: sum(days.map((day) => day.levelTWh)),
    capacityTWh: sum(days.map((day) => day.capacityTWh)),
    injectionTWh: sum(days.map((day) => day.injectionTWh)),
    withdrawalTWh: sum(days.map((day) => day.withdrawalTWh)),
  };
}

/** The filled fraction: lowest on 1 April and highest on 1 November, at levels that vary by year. */
function createFillModel(seed: number, countryCode: string): (instantMs: number) => number {
  const getSharedLow = createRandomSequence(seed, 'storage-low');
  const getSharedHigh = createRandomSequence(seed, 'storage-high');
  const getLocalOffset = createRandomSequence(seed, `storage-offset/${countryCode}`);
  const getColdSpell = createNoise(seed, 'cold-spell', 6 * DAY_MS);
  const getLow = (year: number): number =>
    0.41 + 0.15 * getSharedLow(year) + 0.11 * getLocalOffset(year);
  const getHigh = (year: number): number =>
    0.905 + 0.04 * getSharedHigh(year) + 0.05 * getLocalOffset(-year);

  return (instantMs) => {
    const year = new Date(instantMs).getUTCFullYear();
    const springMs = Date.UTC(year, 3);
    const autumnMs = Date.UTC(year, 10);
    const lowYear = instantMs < autumnMs ? year : year + 1;
    const highYear = instantMs < springMs ? year - 1 : year;
    const lowMs = Date.UTC(lowYear, 3);
    const progress = (instantMs - lowMs) / (Date.UTC(highYear, 10) - lowMs);
    const fill =
      interpolateSmoothly(getLow(lowYear), getHigh(highYear), progress) -
      0.004 * getColdSpell(instantMs);
    return countryCode === OVERFULL_STORAGE_COUNTRY ? 1 + 0.04 * fill : fill;
  };
}

function createFacilityModel(
  seed: number,
  { eic, country, capacityTWh }: SampleFacility,
): StorageModel {
  const getCountryFill = createFillModel(seed, country);
  const deviation = 0.5 * getRandomConstant(seed, `storage-deviation/${eic}`);
  const getCycling = createNoise(seed, `storage-cycling/${country}`, 2 * DAY_MS);
  const getLevel = (instantMs: number): number => {
    const fill = getCountryFill(instantMs);
    return capacityTWh * (fill + deviation * fill * (1 - fill));
  };

  return (dayMs) => {
    const levelTWh = getLevel(dayMs);
    const changeTWh = levelTWh - getLevel(dayMs - DAY_MS);
    // Some gas always moves against the season.
    const counterflowTWh = capacityTWh * 0.0002 * (1.1 + getCycling(dayMs));
    return {
      levelTWh,
      capacityTWh,
      injectionTWh: Math.max(0, changeTWh) + counterflowTWh,
      withdrawalTWh: Math.max(0, -changeTWh) + counterflowTWh,
    };
  };
}

/** The total of the facilities, such as those of an operator, a country or the EU. */
export function createStorageModel(seed: number, facilities: SampleFacility[]): StorageModel {
  const models = facilities.map((facility) => createFacilityModel(seed, facility));
  return (dayMs) => sumStorageDays(models.map((getStorageDay) => getStorageDay(dayMs)));
}
