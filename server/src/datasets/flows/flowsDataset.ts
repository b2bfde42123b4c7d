import type { Flow } from '../../../../src/domain/flows/Flow';
import {
  listDailyPowerFlows,
  toGasFlow,
  toPowerFlow,
} from '../../../../src/domain/flows/dailyFlows';
import { getEndMs } from '../../../../src/domain/time/intervals';
import type { Dataset } from '../Dataset';
import { dropFutureGasDays } from '../shared/futureData';
import type { FlowBatch, PowerFlowBatch } from './FlowBatch';
import { flowsRoute } from './flowsRoute';
import { writeGasFlows, writePowerFlows } from './writeFlows';

function dropFutureFlows(batch: FlowBatch, nowMs: number): FlowBatch {
  if (batch.kind === 'gas') return dropFutureGasDays(batch, nowMs);
  return { ...batch, points: batch.points.filter((point) => getEndMs(point) <= nowMs) };
}

function previewPowerFlows({ fromArea, toArea, points }: PowerFlowBatch): Flow[] {
  return listDailyPowerFlows(points).map((day) => toPowerFlow({ ...day, fromArea, toArea }));
}

export const flowsDataset: Dataset<FlowBatch, Flow> = {
  targetKind: 'border',
  getPartition: (batch) => batch.kind,
  dropFutureData: dropFutureFlows,
  write: (client, batch, { provider }) =>
    batch.kind === 'gas' ? writeGasFlows(client, batch) : writePowerFlows(client, provider, batch),
  preview: (batch) => (batch.kind === 'gas' ? batch.rows.map(toGasFlow) : previewPowerFlows(batch)),
  getRowTime: (row) => row.date,
  routes: [flowsRoute],
};
