import { isImportFlow } from '../../../../src/domain/gas/dailyImports';
import { findImportPoint } from '../../../../src/domain/gas/gasRoutes';
import { findGasPoint } from '../../../../src/domain/places/gasPoints';
import type { GasImportBatch } from '../../datasets/gas-imports/GasImportBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { isFetched } from '../shared/response';
import { buildReadings, type MeteredPoint } from './buildReadings';
import { readFlowRows } from './readFlowRows';

/** A former key has the reporter and the areas of the present one. */
export function findImportMeter(pointKey: string): MeteredPoint | undefined {
  const point = findImportPoint(pointKey);
  return point && { ...findGasPoint(point.id)!, id: pointKey };
}

/** A fetched response gives the points of its target's group. A saved one gives every import point. */
export function decodeGasImports(
  response: ProviderResponse,
  context: DecodeContext,
): GasImportBatch[] {
  const group = isFetched(response) ? context.target : undefined;
  const rows = buildReadings(readFlowRows(response, context), findImportMeter, context)
    .filter(isImportFlow)
    .filter(({ pointId }) => !group || findImportPoint(pointId)?.group === group);
  return rows.length > 0 ? [{ dataset: 'gas-imports', rows }] : [];
}
