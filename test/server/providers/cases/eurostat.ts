import { STOCK_TARGET } from '../../../../server/src/providers/eurostat/decodeOil';
import {
  eurostatCoal,
  eurostatGasConsumption,
  eurostatHouseholdPrices,
  eurostatOil,
} from '../../../../server/src/providers/eurostat/endpoints';
import { MAX_JSON_VALUES } from '../../../../server/src/providers/limits';
import type { Fault } from '../../ingest/support/faultProxy';
import {
  buildDataset,
  COAL_DIMENSIONS,
  EMERGENCY_OIL_DIMENSIONS,
  GAS_DIMENSIONS,
  HOUSEHOLD_DIMENSIONS,
  OIL_STOCK_DIMENSIONS,
} from '../support/eurostatFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

function replaceEurostatValues(value: number | null): Fault {
  return ({ response, body }) => {
    const dataset = JSON.parse(body.toString());
    for (const index of Object.keys(dataset.value)) dataset.value[index] = value;
    response.end(JSON.stringify(dataset));
  };
}

export const eurostatCases: ProviderCases = {
  contracts: {
    'eurostat gas-consumption': {
      target: 'all',
      measureSql: 'SELECT consumption_twh AS value FROM gas_consumption_months',
      omitMeasure: replaceEurostatValues(null),
      zeroMeasure: replaceEurostatValues(0),
    },
    'eurostat household-prices': {
      target: 'all',
      measureSql: 'SELECT eur_per_kwh AS value FROM household_prices',
      omitMeasure: replaceEurostatValues(null),
    },
    'eurostat coal': {
      target: 'all',
      measureSql: 'SELECT stock_thousand_tonnes AS value FROM coal_months',
      omitMeasure: replaceEurostatValues(null),
      zeroMeasure: replaceEurostatValues(0),
    },
    'eurostat oil': {
      target: STOCK_TARGET,
      measureSql: 'SELECT thousand_tonnes AS value FROM oil_months',
      omitMeasure: replaceEurostatValues(null),
    },
  },
  samples: [
    defineSample(eurostatGasConsumption, 'month', buildDataset(GAS_DIMENSIONS, { 0: 3600 })),
    defineSample(eurostatCoal, 'month', buildDataset(COAL_DIMENSIONS, { 0: 1, 1: 0, 3: 4 })),
    defineSample(eurostatOil, 'stock', buildDataset(OIL_STOCK_DIMENSIONS, { 0: 1, 1: 2 })),
    defineSample(eurostatOil, 'days', buildDataset(EMERGENCY_OIL_DIMENSIONS, { 0: 90 })),
    defineSample(
      eurostatHouseholdPrices,
      'flagged',
      buildDataset(HOUSEHOLD_DIMENSIONS, { 0: 0.3 }, { status: { 0: 'e' } }),
    ),
  ],
  oversizedResponses: [
    [
      'too many JSON values',
      'eurostat coal',
      () => `[${'{},'.repeat(MAX_JSON_VALUES * 3)}{}]`,
      /JSON values/,
    ],
    [
      'too many Eurostat values',
      'eurostat gas-consumption',
      () => buildDataset(GAS_DIMENSIONS, Array(1e6).fill(1)),
      /dataset values/,
    ],
  ],
};
