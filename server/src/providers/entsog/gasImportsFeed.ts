import { FIRST_GAS_IMPORT_DATE } from '../../../../src/domain/gas/GasImport';
import {
  IMPORT_GROUPS,
  IMPORT_POINTS,
  listPointIds,
  type ImportPoint,
} from '../../../../src/domain/gas/gasRoutes';
import { HOUR_MS } from '../../../../src/domain/time/durations';
import { pollEvery } from '../../ingest/cadence';
import type { Feed } from '../../ingest/Feed';
import type { Endpoint } from '../endpoint';
import type { MeteredPoint } from './buildReadings';
import { decodeGasImports, findImportMeter } from './decodeGasImports';
import { buildFlowRequest } from './endpoints';
import { entsogFlowsFeed } from './feeds';
import { MOFFAT_ID, TWYNHOLM } from './irishTransit';

/** ENTSOG refuses days that it has archived, after about five years. */
const MAX_HISTORY_DAYS = 1800;

function formatPointDirection({ reporter, id }: MeteredPoint, direction: 'entry' | 'exit'): string {
  return `${reporter}${id}${direction}`;
}

function listPointDirections(point: ImportPoint): string[] {
  const meters = listPointIds(point).map((id) => findImportMeter(id)!);
  const entryMeters = point.id === MOFFAT_ID ? [...meters, TWYNHOLM] : meters;
  const exitMeters = point.isNet ? meters : [];
  return [
    ...entryMeters.map((meter) => formatPointDirection(meter, 'entry')),
    ...exitMeters.map((meter) => formatPointDirection(meter, 'exit')),
  ];
}

/** A group has at most ten point directions, the longest list that ENTSOG is known to accept. */
export const entsogGasImports: Endpoint = {
  provider: 'entsog',
  dataset: 'gas-imports',
  targets: IMPORT_GROUPS,
  buildRequest(group, range, settings) {
    const points = IMPORT_POINTS.filter((point) => point.group === group);
    const pointDirection = points.flatMap(listPointDirections).join();
    return buildFlowRequest(range, settings, { pointDirection });
  },
  decodeResponse: decodeGasImports,
};

export const entsogGasImportsFeed: Feed = {
  ...entsogFlowsFeed,
  endpoint: entsogGasImports,
  // The flows feed brings the newest days sooner.
  cadence: pollEvery(12 * HOUR_MS),
  history: { days: MAX_HISTORY_DAYS, firstDay: FIRST_GAS_IMPORT_DATE, chunkDays: 31 },
};
