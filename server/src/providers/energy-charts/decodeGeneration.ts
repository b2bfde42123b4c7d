import type { EnergySource } from '../../../../src/domain/generation/GenerationSample';
import type { GenerationSeries } from '../../../../src/domain/shared/Series';
import type { GenerationBatch } from '../../datasets/batch';
import type { DecodeContext, ProviderReply } from '../endpoint';
import { parseCountryCode, resolveArea } from '../shared/areas';
import { buildGenerationBatches } from '../shared/generation';
import { quoteText } from '../shared/text';
import { readChart, readPoints } from './readChart';

const SOURCES_BY_SERIES_NAME = new Map<string, EnergySource>([
  ['Solar', 'solar'],
  ['Wind onshore', 'wind_onshore'],
  ['Wind offshore', 'wind_offshore'],
  ['Hydro Run-of-River', 'hydro'],
  ['Hydro water reservoir', 'hydro'],
  ['Biomass', 'biomass'],
  ['Nuclear', 'nuclear'],
  ['Fossil gas', 'gas'],
  ['Fossil hard coal', 'coal'],
  ['Fossil coal-derived gas', 'coal'],
  ['Fossil brown coal / lignite', 'lignite'],
  ['Fossil peat', 'lignite'],
  ['Fossil oil', 'oil'],
  ['Fossil oil shale', 'oil'],
  ['Hydro pumped storage', 'other'],
  ['Battery', 'other'],
  ['Geothermal', 'other'],
  ['Marine', 'other'],
  ['Waste', 'other'],
  ['Other renewables', 'other'],
  ['Others', 'other'],
]);

const STORAGE_SERIES_NAMES = new Set(['Hydro pumped storage', 'Battery']);

const NON_GENERATION_SERIES_NAMES = new Set([
  'Hydro pumped storage consumption',
  'Battery Consumption',
  'Cross border electricity trading',
  'Load',
  'Load (incl. self-consumption)',
  'Residual load',
  'Renewable share of load',
  'Renewable share of generation',
]);

export function decodeGeneration(reply: ProviderReply, context: DecodeContext): GenerationBatch[] {
  const chart = readChart(reply, 'public_power', context);
  if (!chart) return [];

  const country = resolveArea(chart.country, context.target, parseCountryCode);
  const series: GenerationSeries[] = [];
  for (const column of chart.columns) {
    const { name } = column;
    const source = SOURCES_BY_SERIES_NAME.get(name);
    if (source) {
      const points = readPoints(chart, column, 'MW');
      series.push({ name, source, isStorage: STORAGE_SERIES_NAMES.has(name), points });
    } else if (!NON_GENERATION_SERIES_NAMES.has(name)) {
      context.logWarning(`Skipped the unknown series ${quoteText(name)}`);
    }
  }
  return buildGenerationBatches(country, series, context);
}
