import type { LngMeasures } from '../../datasets/lng/LngBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext } from '../endpoint';
import { convertGWhToTWh } from '../gie/areaReadings';
import type { ValueRange } from '../limits';
import type { RowRules } from '../shared/values';
import type { LngReportRow } from './readLngReport';

/** A send-out of 126% of capacity is real. Even a confirmed row can hold one of 68,000%. */
const MAX_CAPACITY_RATIO = 2;

const TANK_RANGE: ValueRange = { min: 0, max: 300, unit: 'TWh' };
const SEND_OUT_RANGE: ValueRange = { min: 0, max: 50, unit: 'TWh/d' };

export const LNG_RANGES: RowRules<LngMeasures>['ranges'] = {
  inventoryTWh: TANK_RANGE,
  capacityTWh: TANK_RANGE,
  sendOutTWh: SEND_OUT_RANGE,
  sendOutCapacityTWh: SEND_OUT_RANGE,
};

/** `subject` is the area or terminal that a warning names. */
export function buildMeasures(
  row: LngReportRow,
  subject: string,
  context: DecodeContext,
): LngMeasures {
  // A row with status N can still hold zeros.
  const readTWh = (gwh: number | null): number | null =>
    row.status === 'N' ? null : convertGWhToTWh(gwh);

  function readBoundedTWh(
    field: string,
    gwh: number | null,
    capacityGwh: number | null,
  ): number | null {
    if (gwh === null || capacityGwh === null || gwh <= MAX_CAPACITY_RATIO * capacityGwh)
      return readTWh(gwh);
    context.logWarning(
      `Skipped ${field} of ${subject} on ${row.gasDayStart}: ${gwh} GWh against a capacity of ${capacityGwh}`,
    );
    return null;
  }

  return {
    gasDay: row.gasDayStart,
    inventoryTWh: readBoundedTWh('inventory', row.inventory.gwh, row.dtmi.gwh),
    capacityTWh: readTWh(row.dtmi.gwh),
    sendOutTWh: readBoundedTWh('sendOut', row.sendOut, row.dtrs),
    sendOutCapacityTWh: readTWh(row.dtrs),
    estimated: row.status === 'E',
    ...toRevision(row.updatedAt),
  };
}
