import type { EnergySource } from '../../../../src/domain/generation/GenerationSample';
import type { GenerationSeries } from '../../../../src/domain/shared/Series';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { GenerationBatch } from '../../datasets/batch';
import type { DecodeContext, ProviderReply } from '../endpoint';
import { parseCountryCode, resolveArea } from '../shared/areas';
import { buildGenerationBatches } from '../shared/generation';
import { quoteText } from '../shared/text';
import { mergePoints } from './mergePoints';
import type { TimeSeries } from './parseDocument';
import { assertField, readArea, readSeries } from './readSeries';

const SOURCES_BY_PSR_TYPE = new Map<string, EnergySource>([
  ['B01', 'biomass'],
  ['B02', 'lignite'],
  ['B03', 'coal'], // Coal-derived gas
  ['B04', 'gas'],
  ['B05', 'coal'],
  ['B06', 'oil'],
  ['B07', 'oil'], // Oil shale
  ['B08', 'lignite'], // Peat
  ['B09', 'other'], // Geothermal
  ['B10', 'other'], // Pumped storage
  ['B11', 'hydro'], // Run-of-river
  ['B12', 'hydro'], // Reservoir
  ['B13', 'other'], // Marine
  ['B14', 'nuclear'],
  ['B15', 'other'], // Other renewable
  ['B16', 'solar'],
  ['B17', 'other'], // Waste
  ['B18', 'wind_offshore'],
  ['B19', 'wind_onshore'],
  ['B20', 'other'],
  ['B25', 'other'], // Energy storage
]);

const STORAGE_PSR_TYPES = new Set(['B10', 'B25']);

function isConsumption({ fields }: TimeSeries): boolean {
  return fields['outBiddingZone_Domain.mRID'] !== undefined;
}

export function decodeGeneration(reply: ProviderReply, context: DecodeContext): GenerationBatch[] {
  const seriesList = readSeries(reply, 'A75').filter((series) => !isConsumption(series));
  if (seriesList.length === 0) return [];

  const statedArea = readArea(seriesList, 'inBiddingZone_Domain.mRID');
  const country = resolveArea(statedArea, context.target, parseCountryCode);
  if (statedArea === 'DE-LU') context.logWarning('Read DE-LU as DE: it includes Luxembourg');
  assertField(seriesList, 'quantity_Measure_Unit.name', 'MAW');

  const generationSeries: GenerationSeries[] = [];
  for (const [psrType, seriesOfType] of groupBy(seriesList, ({ fields }) => fields.psrType ?? '')) {
    const source = SOURCES_BY_PSR_TYPE.get(psrType);
    if (!source) {
      context.logWarning(`Skipped the unknown psrType ${quoteText(psrType)}`);
      continue;
    }
    generationSeries.push({
      name: psrType,
      source,
      isStorage: STORAGE_PSR_TYPES.has(psrType),
      points: mergePoints(seriesOfType, context),
    });
  }
  return buildGenerationBatches(country, generationSeries, context);
}
