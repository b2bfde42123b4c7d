import type { EnergySource } from '../../../../src/domain/generation/GenerationSample';
import type { GenerationSeries } from '../../../../src/domain/shared/Series';
import type { GenerationBatch } from '../../datasets/generation/GenerationBatch';
import type { LoadBatch } from '../../datasets/load/LoadBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { parseCountryCode, resolveArea } from '../shared/areas';
import { buildGenerationBatches } from '../shared/generation';
import { normalizeLabel, quoteText } from '../shared/text';
import { decodeLoad } from './decodeLoad';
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

const KNOWN_NAMES_BY_LABEL = new Map(
  [...SOURCES_BY_SERIES_NAME.keys(), ...NON_GENERATION_SERIES_NAMES].map((name) => [
    normalizeLabel(name),
    name,
  ]),
);

export function decodeGeneration(
  response: ProviderResponse,
  context: DecodeContext,
): (GenerationBatch | LoadBatch)[] {
  const chart = readChart(response, 'public_power', context);
  if (!chart) return [];

  const country = resolveArea(chart.country, context.target, parseCountryCode);
  const series: GenerationSeries[] = [];
  for (const column of chart.columns) {
    // Stored intervals identify a series by name, so every spelling maps to the known one.
    const name = KNOWN_NAMES_BY_LABEL.get(normalizeLabel(column.name)) ?? column.name;
    if (NON_GENERATION_SERIES_NAMES.has(name)) continue;

    const source = SOURCES_BY_SERIES_NAME.get(name) ?? null;
    if (source === null) {
      context.logWarning(`Skipped the unknown series ${quoteText(name)}`);
      if ((column.unit ?? 'MW') !== 'MW') continue;
    }
    const points = readPoints(chart, column, 'MW');
    series.push({ name, source, isStorage: STORAGE_SERIES_NAMES.has(name), points });
  }
  return [
    ...buildGenerationBatches(country, series, context),
    ...decodeLoad(chart, country, context),
  ];
}
