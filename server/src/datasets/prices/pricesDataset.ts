import type { PricePoint } from '../../../../src/domain/prices/PricePoint';
import { selectPricesUpToTomorrow } from '../../../../src/domain/prices/priceHorizon';
import { findZone } from '../../../../src/domain/places/areas';
import { COUNTRIES } from '../../../../src/domain/places/countries';
import type { Dataset } from '../Dataset';
import type { PriceBatch } from './PriceBatch';
import { pricesRoute } from './pricesRoute';
import { writePrices } from './writePrices';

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

export const pricesDataset: Dataset<PriceBatch, PricePoint> = {
  targetKind: 'area',
  getPartition: (batch) => batch.zone,
  write: writePrices,
  preview: previewPrices,
  getRowTime: (row) => row.start,
  routes: [pricesRoute],
};
