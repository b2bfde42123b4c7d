import { findCountry } from '../../../../src/domain/places/countries';
import type {
  GasConsumptionBatch,
  GasConsumptionReading,
} from '../../datasets/gas-consumption/GasConsumptionBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { normalizeRows, type RowRules } from '../shared/values';
import { GAS_CONSUMPTION_QUERY } from './queries';
import { readDataset } from './readDataset';
import { selectObservations, type Observation } from './selectObservations';

const TERAJOULES_PER_TWH = 3600;

const READING_RULES: RowRules<GasConsumptionReading> = {
  getKey: ({ period, area }) => `${period} ${area}`,
  ranges: { consumptionTWh: VALUE_RANGES.monthlyGasUse },
};

/** Cyprus really uses no gas. For an area that stores gas, 0 stands for "not reported". */
function isReported({ area, value }: Observation): boolean {
  return value !== 0 || findCountry(area)?.hasStorage === false;
}

export function decodeGasConsumption(
  response: ProviderResponse,
  context: DecodeContext,
): GasConsumptionBatch[] {
  const dataset = readDataset(response);
  if (!dataset) return [];

  const readings = selectObservations(dataset, GAS_CONSUMPTION_QUERY, context)
    .filter(isReported)
    .map(({ area, period, value }) => ({
      area,
      period,
      consumptionTWh: value / TERAJOULES_PER_TWH,
    }));
  const rows = normalizeRows(readings, READING_RULES, context);
  return rows.length > 0
    ? [{ dataset: 'gas-consumption', rows, ...toRevision(dataset.revisedAtMs) }]
    : [];
}
