import type { Facility } from '../../../../src/domain/reserves/Facility';
import type { Dataset } from '../Dataset';
import { dropFutureGasDays } from '../shared/futureData';
import type { LngTerminalBatch } from './LngTerminalBatch';
import { listLngTerminals, writeLngTerminals } from './lngTerminalStore';

/** Apart from `lng`, so that it fails alone. /facilities serves it. */
export const lngTerminalsDataset: Dataset<LngTerminalBatch, Facility> = {
  targetKind: 'document',
  dropFutureData: dropFutureGasDays,
  write: writeLngTerminals,
  preview: (batch) => listLngTerminals(batch.rows).filter((row) => row.levelDate !== null),
  getRowTime: (row) => row.levelDate,
  routes: [],
};
