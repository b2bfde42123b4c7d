import { LNG_AREAS } from '../../../../src/domain/gas/LngDay';
import type { LngBatch, LngReading } from '../../datasets/lng/LngBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { selectTarget } from '../gie/areaReadings';
import { checkPageCount } from '../gie/envelope';
import { ProviderError } from '../ProviderError';
import { isFetched } from '../shared/response';
import { normalizeRows, type RowRules } from '../shared/values';
import { buildMeasures, LNG_RANGES } from './buildMeasures';
import { readLngReport } from './readLngReport';

const READING_RULES: RowRules<LngReading> = {
  getKey: ({ gasDay, area }) => `${gasDay} ${area}`,
  ranges: LNG_RANGES,
};

/** A saved tree gives its countries too. `ES*`, Spain's virtual tank, is no area and is skipped. */
export function decodeLng(response: ProviderResponse, context: DecodeContext): LngBatch[] {
  const { pageCount, rows } = readLngReport(response);
  checkPageCount(pageCount, response, context);
  if (rows.length === 0) return [];

  const countryRows = isFetched(response) ? [] : rows.flatMap((root) => root.children ?? []);
  const readings = [...rows, ...countryRows].flatMap((row) => {
    const area = row.code.toUpperCase();
    return LNG_AREAS.includes(area) ? { area, ...buildMeasures(row, area, context) } : [];
  });
  if (readings.length === 0) {
    throw new ProviderError('transient', 'The response has no row for the EU or an LNG state');
  }
  const selected = context.target ? selectTarget(readings, context.target) : readings;
  return [{ dataset: 'lng', rows: normalizeRows(selected, READING_RULES, context) }];
}
