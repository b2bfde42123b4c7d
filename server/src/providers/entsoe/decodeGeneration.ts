import type { EnergySource } from '../../../../src/domain/generation/GenerationSample';
import { sumZones } from '../../../../src/domain/generation/sumZones';
import { getCountry } from '../../../../src/domain/places/countries';
import type { GenerationSeries } from '../../../../src/domain/shared/Series';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { GenerationBatch } from '../../datasets/generation/GenerationBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { createWrongAreaError, parseCountryCode, resolveArea } from '../shared/areas';
import { buildGenerationBatches } from '../shared/generation';
import { normalizeLabel, quoteText } from '../shared/text';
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

function readGenerationSeries(response: ProviderResponse): TimeSeries[] {
  return readSeries(response, 'A75').filter((series) => !isConsumption(series));
}

function getPsrType({ fields }: TimeSeries): string {
  return normalizeLabel(fields.psrType ?? '').toUpperCase();
}

function buildBatches(
  country: string,
  seriesList: TimeSeries[],
  context: DecodeContext,
): GenerationBatch[] {
  assertField(seriesList, 'quantity_Measure_Unit.name', 'MAW');

  const generationSeries: GenerationSeries[] = [];
  for (const [psrType, seriesOfType] of groupBy(seriesList, getPsrType)) {
    const source = SOURCES_BY_PSR_TYPE.get(psrType) ?? null;
    if (source === null) context.logWarning(`Skipped the unknown psrType ${quoteText(psrType)}`);
    generationSeries.push({
      name: psrType,
      source,
      isStorage: STORAGE_PSR_TYPES.has(psrType),
      points: mergePoints(seriesOfType, context),
    });
  }
  return buildGenerationBatches(country, generationSeries, context);
}

export function decodeGeneration(
  response: ProviderResponse,
  context: DecodeContext,
): GenerationBatch[] {
  const seriesList = readGenerationSeries(response);
  if (seriesList.length === 0) return [];

  const statedArea = readArea(seriesList, 'inBiddingZone_Domain.mRID');
  const country = resolveArea(statedArea, context.target, parseCountryCode);
  if (statedArea === 'DE-LU') context.logWarning('Read DE-LU as DE: it includes Luxembourg');
  return buildBatches(country, seriesList, context);
}

/** `responses` holds one response per zone of the target country, in the country table's order. */
export function decodeZoneGeneration(
  responses: readonly ProviderResponse[],
  context: DecodeContext,
): GenerationBatch[] {
  const country = getCountry(resolveArea(undefined, context.target, parseCountryCode));
  const seriesByZone = country.zones.map((zone, index) => {
    const seriesList = readGenerationSeries(responses[index]!);
    if (seriesList.length === 0) return [];
    const statedArea = readArea(seriesList, 'inBiddingZone_Domain.mRID');
    if (statedArea !== zone.code) throw createWrongAreaError(statedArea, zone.code);
    return buildBatches(country.code, seriesList, context).flatMap((batch) => batch.series);
  });
  return buildGenerationBatches(country.code, sumZones(seriesByZone, country), context);
}
