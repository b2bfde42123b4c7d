import { trackRevisions } from '../shared/revision';
import type { Table } from '../shared/upsert';
import type { GasFlowReading } from './FlowBatch';

export function defineGasFlowTable(name: string): Table<GasFlowReading> {
  return trackRevisions<GasFlowReading>({
    name,
    keyColumns: [
      ['gas_day', 'date', (row) => row.gasDay],
      ['point_id', 'text', (row) => row.pointId],
      ['from_area', 'text', (row) => row.fromArea],
      ['to_area', 'text', (row) => row.toArea],
    ],
    valueColumns: [['gwh_per_day', 'float8', (row) => row.gwhPerDay]],
  });
}
