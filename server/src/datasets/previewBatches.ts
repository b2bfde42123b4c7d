import type { CoalStock } from '../../../src/domain/reserves/CoalStock';
import type { Facility } from '../../../src/domain/reserves/Facility';
import type { Flow } from '../../../src/domain/flows/Flow';
import type { FuelPrice } from '../../../src/domain/fuel/FuelPrice';
import type { GasStorageDay } from '../../../src/domain/gas/GasStorageDay';
import type { GenerationSample } from '../../../src/domain/generation/GenerationSample';
import type { HouseholdPrice } from '../../../src/domain/prices/HouseholdPrice';
import type { OilStock } from '../../../src/domain/reserves/OilStock';
import type { PricePoint } from '../../../src/domain/prices/PricePoint';
import { selectPricesUpToTomorrow } from '../../../src/domain/prices/priceHorizon';
import { findZone } from '../../../src/domain/places/areas';
import { COUNTRIES, getCountry } from '../../../src/domain/places/countries';
import { listCoalStocks } from '../../../src/domain/reserves/coalStocks';
import { listDailyPowerFlows, toGasFlow, toPowerFlow } from '../../../src/domain/flows/dailyFlows';
import { addDailyConsumption } from '../../../src/domain/gas/gasConsumption';
import { removeFuturePoints } from '../../../src/domain/generation/generationIntervals';
import { toGenerationSamples } from '../../../src/domain/generation/generationRollup';
import { listAcceptedMixes } from '../../../src/domain/generation/generationVerdict';
import { judgeSeries } from '../../../src/domain/generation/judgeGeneration';
import type {
  Batch,
  GasConsumptionReading,
  GenerationBatch,
  PowerFlowBatch,
  PriceBatch,
} from './batch';
import { dropFutureData } from './shared/futureData';
import { omitRevision } from './shared/revision';

export type PreviewRow =
  | PricePoint
  | GenerationSample
  | Flow
  | GasStorageDay
  | GasConsumptionReading
  | Facility
  | CoalStock
  | OilStock
  | HouseholdPrice
  | FuelPrice;

/** A zone that two countries share is listed under the first by name. */
function previewPrices({ zone, points }: PriceBatch, nowMs: number): PricePoint[] {
  const country = COUNTRIES.find((candidate) => findZone(candidate, zone))?.code;
  if (!country) throw new Error(`Unsupported bidding zone: ${zone}`);
  return selectPricesUpToTomorrow(points, nowMs)
    .filter((point) => point.value !== null)
    .map(({ startMs, minutes, value }) => ({
      country,
      start: new Date(startMs).toISOString(),
      eurPerMWh: value,
      zone,
      minutes,
    }));
}

function previewGeneration(
  { country, series }: GenerationBatch,
  nowMs: number,
): GenerationSample[] {
  const intervals = judgeSeries(removeFuturePoints(series, nowMs), getCountry(country));
  return toGenerationSamples(country, listAcceptedMixes(intervals));
}

function previewPowerFlows({ fromArea, toArea, points }: PowerFlowBatch): Flow[] {
  return listDailyPowerFlows(points).map((day) => toPowerFlow({ ...day, fromArea, toArea }));
}

function previewBatch(batch: Batch, nowMs: number): PreviewRow[] {
  switch (batch.kind) {
    case 'prices':
      return previewPrices(batch, nowMs);
    case 'generation':
      return previewGeneration(batch, nowMs);
    case 'power-flows':
      return previewPowerFlows(batch);
    case 'gas-flows':
      return batch.rows.map(toGasFlow);
    case 'gas-storage':
      return addDailyConsumption(batch.rows.map(omitRevision), new Map()).map((row) => ({
        ...row,
        fullPctYearAgo: null,
      }));
    case 'facilities':
      return batch.rows.map(omitRevision);
    case 'coal':
      return listCoalStocks(batch.rows);
    default:
      return batch.rows;
  }
}

/**
 * One response's rows after the rules, with the API's field names. It needs no database, so a figure
 * that depends on another response is null.
 */
export function previewBatches(batches: readonly Batch[], nowMs: number): PreviewRow[] {
  return batches.flatMap((batch) => previewBatch(dropFutureData(batch, nowMs), nowMs));
}
