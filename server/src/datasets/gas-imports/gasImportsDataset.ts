import { listDailyImports } from '../../../../src/domain/gas/dailyImports';
import type { GasImport } from '../../../../src/domain/gas/GasImport';
import type { Dataset } from '../Dataset';
import { dropFutureGasDays } from '../shared/futureData';
import type { GasImportBatch } from './GasImportBatch';
import { gasImportsRoute } from './gasImportsRoute';
import { writeGasImports } from './writeGasImports';

export const gasImportsDataset: Dataset<GasImportBatch, GasImport> = {
  targetKind: 'document',
  dropFutureData: dropFutureGasDays,
  write: writeGasImports,
  preview: (batch) => listDailyImports(batch.rows),
  getRowTime: (row) => row.date,
  routes: [gasImportsRoute],
};
