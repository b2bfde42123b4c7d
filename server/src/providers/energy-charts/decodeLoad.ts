import type { LoadBatch } from '../../datasets/load/LoadBatch';
import type { DecodeContext } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { buildLoadBatches } from '../shared/load';
import { normalizeLabel } from '../shared/text';
import { readPoints, type Chart } from './readChart';

/** The load in a generation response. A faulty series is skipped, so that generation is still stored. */
export function decodeLoad(chart: Chart, country: string, context: DecodeContext): LoadBatch[] {
  const column = chart.columns.find(({ name }) => normalizeLabel(name) === normalizeLabel('Load'));
  if (!column) return [];
  try {
    return buildLoadBatches(country, readPoints(chart, column, 'MW'), context);
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    context.logWarning(`Skipped the load series. ${error.message}`);
    return [];
  }
}
