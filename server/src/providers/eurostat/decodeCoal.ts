import type { CoalReading } from '../../../../src/domain/reserves/coalStocks';
import type { CoalBatch } from '../../datasets/coal/CoalBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { normalizeRows, type RowRules } from '../shared/values';
import { COAL_QUERY } from './queries';
import { readDataset } from './readDataset';
import { selectObservations, type Observation } from './selectObservations';

const HARD_COAL = 'C0100';

const READING_RULES: RowRules<CoalReading> = {
  getKey: ({ period, country, fuel }) => `${period} ${country} ${fuel}`,
  ranges: {
    stockThousandTonnes: VALUE_RANGES.stock,
    deliveriesThousandTonnes: VALUE_RANGES.coalDeliveries,
  },
};

/** Calculated deliveries exist for both fuels, so observed ones only fill in where they are absent. */
function buildReadings(observations: Observation[]): CoalReading[] {
  const readingsByKey = new Map<string, CoalReading>();
  for (const { area, period, codes, value, isEstimated } of observations) {
    const key = `${period} ${area} ${codes.siec}`;
    const reading = readingsByKey.get(key) ?? {
      country: area,
      period,
      fuel: codes.siec === HARD_COAL ? 'hard' : 'brown',
      stockThousandTonnes: null,
      deliveriesThousandTonnes: null,
    };
    if (codes.nrg_bal === 'STKCL_NAT') {
      reading.stockThousandTonnes = value;
      reading.stockEstimated = isEstimated;
    } else if (codes.nrg_bal === 'GID_CAL' || reading.deliveriesThousandTonnes === null) {
      reading.deliveriesThousandTonnes = value;
      reading.deliveriesEstimated = isEstimated;
    }
    readingsByKey.set(key, reading);
  }
  return [...readingsByKey.values()];
}

export function decodeCoal(response: ProviderResponse, context: DecodeContext): CoalBatch[] {
  const dataset = readDataset(response);
  if (!dataset) return [];

  const readings = buildReadings(selectObservations(dataset, COAL_QUERY, context));
  const rows = normalizeRows(readings, READING_RULES, context);
  return rows.length > 0 ? [{ dataset: 'coal', rows, ...toRevision(dataset.revisedAtMs) }] : [];
}
