import type { GasStorageDay } from '../../../../src/domain/gas/GasStorageDay';
import { addDailyConsumption } from '../../../../src/domain/gas/gasConsumption';
import type { Dataset } from '../Dataset';
import { dropFutureGasDays } from '../shared/futureData';
import { omitRevision } from '../shared/revision';
import { gasRoute } from './gasRoute';
import type { GasStorageBatch } from './GasStorageBatch';
import { writeGasStorage } from './writeGasStorage';

function previewGasStorage({ rows }: GasStorageBatch): GasStorageDay[] {
  const days = addDailyConsumption(rows.map(omitRevision), new Map());
  return days.map((day) => ({ ...day, fullPctYearAgo: null }));
}

export const gasDataset: Dataset<GasStorageBatch, GasStorageDay> = {
  targetKind: 'area',
  dropFutureData: dropFutureGasDays,
  write: writeGasStorage,
  preview: previewGasStorage,
  getRowTime: (row) => row.gasDay,
  routes: [gasRoute],
};
