import {
  energyChartsFlows,
  energyChartsGeneration,
  energyChartsPrices,
} from '../../../../server/src/providers/energy-charts/endpoints';
import { energyChartsForecast } from '../../../../server/src/providers/energy-charts/forecastFeed';
import type { Fault } from '../../ingest/support/faultProxy';
import { editJson, GENERATION, POWER_FLOWS, PRICES } from '../../ingest/support/feedContracts';
import {
  buildV1Chart,
  buildV1Prices,
  buildV1Signal,
  buildV2Flows,
  buildV2Generation,
  buildV2Prices,
} from '../support/energyChartsFixtures';
import { defineSample, listCodes } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

const GENERATION_MW = { Solar: [0, 5, null], Battery: [1, 2, 3], Load: [9, 9, 9] };
const FLOWS_GW = { France: [1, -1, 0], Norway: [0, 0, 0], sum: [1, -1, 0] };

function replaceShares(value: number | null): Fault {
  return ({ response, body }) => {
    const signal = JSON.parse(body.toString());
    response.end(JSON.stringify({ ...signal, share: signal.share.map(() => value) }));
  };
}

export const energyChartsCases: ProviderCases = {
  contracts: {
    'energy-charts prices': { ...PRICES, ...editJson('day_ahead_price', 'null', '0') },
    'energy-charts generation': { ...GENERATION, ...editJson('fossil_oil', 'null', '0') },
    'energy-charts forecast': {
      target: 'DE',
      measureSql: "SELECT jsonb_path_query(points, '$[*].value') AS value FROM renewable_forecasts",
      omitMeasure: replaceShares(null),
      zeroMeasure: replaceShares(0),
    },
    // A sea cable, since a day of zeros on a meshed border is unreported.
    'energy-charts flows': {
      ...POWER_FLOWS,
      ...editJson('sweden', 'null', '0'),
      target: 'DE',
      measureSql: "SELECT mean_mw AS value FROM power_flow_days WHERE to_area = 'SE'",
    },
  },
  samples: [
    defineSample(energyChartsPrices, 'v1', buildV1Prices([1, 0, null]), 'FR'),
    defineSample(energyChartsPrices, 'v2', buildV2Prices([1, 0, null])),
    defineSample(
      energyChartsGeneration,
      'v1',
      buildV1Chart('production_types', GENERATION_MW),
      'DE',
    ),
    defineSample(energyChartsGeneration, 'v2', buildV2Generation(GENERATION_MW)),
    defineSample(energyChartsFlows, 'v1', buildV1Chart('countries', FLOWS_GW), 'DE'),
    defineSample(energyChartsFlows, 'v2', buildV2Flows(FLOWS_GW)),
    defineSample(energyChartsForecast, 'v1', buildV1Signal([120, 0, null]), 'DE'),
  ],
  oversizedResponses: [
    [
      'three million shares',
      'energy-charts forecast',
      () => buildV1Signal([], { share: Array(3e6).fill(1) }),
      /limit/,
    ],
    [
      'a million invalid values',
      'energy-charts prices',
      () => buildV1Prices([], { price: Array(1e6).fill('') }),
      /price\.0/,
    ],
    [
      'rows times series without values',
      'energy-charts generation',
      () =>
        buildV2Generation(
          { Solar: Array(20_000).fill(1) },
          { series: listCodes(5000).map((id) => ({ id, name: id })) },
        ),
      /points/,
    ],
  ],
};
