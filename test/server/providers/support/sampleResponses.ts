import type { Endpoint } from '../../../../server/src/providers/endpoint';
import * as energyCharts from '../../../../server/src/providers/energy-charts/endpoints';
import * as entsoe from '../../../../server/src/providers/entsoe/endpoints';
import { entsogFlows } from '../../../../server/src/providers/entsog/endpoints';
import * as eurostat from '../../../../server/src/providers/eurostat/endpoints';
import { gieFacilities, gieGas } from '../../../../server/src/providers/gie/endpoints';
import { oilBulletinFuel } from '../../../../server/src/providers/oil-bulletin/endpoints';
import { toBuffer } from './decode';
import {
  buildV1Chart,
  buildV1Prices,
  buildV2Flows,
  buildV2Generation,
  buildV2Prices,
} from './energyChartsFixtures';
import {
  buildFlowDocument,
  buildGenerationDocument,
  buildPriceDocument,
  buildPsrSeries,
  buildSeries,
} from './entsoeFixtures';
import { buildFlowResponse, buildFlowRow } from './entsogFixtures';
import {
  COAL_DIMENSIONS,
  EMERGENCY_OIL_DIMENSIONS,
  GAS_DIMENSIONS,
  HOUSEHOLD_DIMENSIONS,
  OIL_STOCK_DIMENSIONS,
  buildDataset,
} from './eurostatFixtures';
import { LOENHOUT_EIC, buildFacilityRow, buildReport, buildRow, buildTree } from './gieFixtures';
import {
  buildHistorySheet,
  buildWeeklySheet,
  buildWorkbook,
  type Cell,
} from './oilBulletinFixtures';

export interface SampleResponse {
  name: string;
  endpoint: Endpoint;
  target?: string;
  format: 'json' | 'xml' | 'xlsx';
  buildBody(): Promise<Buffer>;
}

function defineSample(
  endpoint: Endpoint,
  variant: string,
  body: object | string,
  target?: string,
): SampleResponse {
  return {
    name: `${endpoint.provider} ${endpoint.dataset} (${variant})`,
    endpoint,
    target,
    format: typeof body === 'string' ? 'xml' : 'json',
    buildBody: async () => toBuffer(body),
  };
}

function defineWorkbookSample(variant: string, sheet: Cell[][]): SampleResponse {
  return {
    ...defineSample(oilBulletinFuel, variant, sheet),
    format: 'xlsx',
    buildBody: () => buildWorkbook({ Sheet1: sheet }),
  };
}

const GENERATION = { Solar: [0, 5, null], Battery: [1, 2, 3], Load: [9, 9, 9] };
const FLOWS = { France: [1, -1, 0], Norway: [0, 0, 0], sum: [1, -1, 0] };
const SERIES = buildSeries({ 1: 10, 3: 0 });

/** A valid response for every decoder and every format that it reads. */
export const SAMPLE_RESPONSES: SampleResponse[] = [
  defineSample(energyCharts.energyChartsPrices, 'v1', buildV1Prices([1, 0, null]), 'FR'),
  defineSample(energyCharts.energyChartsPrices, 'v2', buildV2Prices([1, 0, null])),
  defineSample(
    energyCharts.energyChartsGeneration,
    'v1',
    buildV1Chart('production_types', GENERATION),
    'DE',
  ),
  defineSample(energyCharts.energyChartsGeneration, 'v2', buildV2Generation(GENERATION)),
  defineSample(energyCharts.energyChartsFlows, 'v1', buildV1Chart('countries', FLOWS), 'DE'),
  defineSample(energyCharts.energyChartsFlows, 'v2', buildV2Flows(FLOWS)),
  defineSample(entsoe.entsoePrices, 'A44', buildPriceDocument('FR', SERIES, SERIES)),
  defineSample(
    entsoe.entsoeGeneration,
    'A75',
    buildGenerationDocument('FR', buildPsrSeries('B14', 9), buildPsrSeries('B10', 1)),
  ),
  defineSample(entsoe.entsoeFlows, 'A11', buildFlowDocument('FR', 'DE', SERIES)),
  defineSample(
    gieGas,
    'range',
    buildReport([buildRow('BE'), buildRow('BE', { gasDayStart: '2026-09-13' })]),
  ),
  defineSample(gieFacilities, 'tree', buildTree(buildFacilityRow(LOENHOUT_EIC))),
  defineSample(
    entsogFlows,
    'day',
    buildFlowResponse(buildFlowRow(), buildFlowRow({ directionKey: 'exit' })),
  ),
  defineSample(eurostat.eurostatGasConsumption, 'month', buildDataset(GAS_DIMENSIONS, { 0: 3600 })),
  defineSample(eurostat.eurostatCoal, 'month', buildDataset(COAL_DIMENSIONS, { 0: 1, 1: 0, 3: 4 })),
  defineSample(eurostat.eurostatOil, 'stock', buildDataset(OIL_STOCK_DIMENSIONS, { 0: 1, 1: 2 })),
  defineSample(eurostat.eurostatOil, 'days', buildDataset(EMERGENCY_OIL_DIMENSIONS, { 0: 90 })),
  defineSample(
    eurostat.eurostatHouseholdPrices,
    'flagged',
    buildDataset(HOUSEHOLD_DIMENSIONS, { 0: 0.3 }, { status: { 0: 'e' } }),
  ),
  defineWorkbookSample('weekly', buildWeeklySheet()),
  defineWorkbookSample('history', buildHistorySheet()),
];
