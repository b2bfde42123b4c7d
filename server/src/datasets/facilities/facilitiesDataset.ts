import type { Facility } from '../../../../src/domain/reserves/Facility';
import { getGasDay } from '../../../../src/domain/time/marketTime';
import type { Dataset } from '../Dataset';
import { clearFutureRevision } from '../shared/futureData';
import { omitRevision } from '../shared/revision';
import { facilitiesRoute } from './facilitiesRoute';
import type { FacilityBatch } from './FacilityBatch';
import { writeFacilities } from './facilityStore';

/** The site exists even though its level's date is wrong. */
function clearFutureLevels(batch: FacilityBatch, nowMs: number): FacilityBatch {
  const runningGasDay = getGasDay(nowMs);
  const rows = batch.rows.map((row) => {
    const isFuture = row.levelDate !== null && row.levelDate >= runningGasDay;
    return clearFutureRevision(isFuture ? { ...row, level: null, levelDate: null } : row, nowMs);
  });
  return { ...batch, rows };
}

export const facilitiesDataset: Dataset<FacilityBatch, Facility> = {
  targetKind: 'document',
  dropFutureData: clearFutureLevels,
  write: writeFacilities,
  preview: (batch) => batch.rows.map(omitRevision),
  getRowTime: (row) => row.levelDate,
  routes: [facilitiesRoute],
};
