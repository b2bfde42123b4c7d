// Moffat's meter includes the gas that leaves the pipeline at Twynholm for Northern Ireland.
import { subtractDecimal } from '../../../../src/domain/shared/decimal';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { GasFlowReading } from '../../datasets/flows/FlowBatch';
import { toRevision } from '../../datasets/shared/revision';

export const MOFFAT_ID = 'ITP-00495';

/** Not in `GAS_POINTS`: it crosses no border, and is never stored. */
export const TWYNHOLM = { id: 'ITP-00077', reporter: 'UK-TSO-0002', areaA: 'GB-NIR', areaB: 'GB' };

function isOnIrishPipeline({ pointId }: GasFlowReading): boolean {
  return pointId === MOFFAT_ID || pointId === TWYNHOLM.id;
}

/** Without a possible import, both of Moffat's directions are missing, so the day is partial. */
function listMoffatReadings(dayReadings: GasFlowReading[]): GasFlowReading[] {
  const gross = dayReadings.find(({ toArea }) => toArea === 'IE');
  const transit = dayReadings.find(({ toArea }) => toArea === TWYNHOLM.areaA);
  if (!gross || !transit || transit.gwhPerDay > gross.gwhPerDay) return [];

  const lastRevised = (transit.revisedAtMs ?? 0) > (gross.revisedAtMs ?? 0) ? transit : gross;
  const irishImport = {
    ...gross,
    gwhPerDay: subtractDecimal(gross.gwhPerDay, transit.gwhPerDay)!,
    ...toRevision(lastRevised.revisedAtMs),
  };
  return [irishImport, ...dayReadings.filter(({ fromArea }) => fromArea === 'IE')];
}

/** Replaces Moffat's entry with Ireland's own import. `readings` must have no duplicates. */
export function subtractIrishTransit(readings: readonly GasFlowReading[]): GasFlowReading[] {
  const pipelineDays = groupBy(readings.filter(isOnIrishPipeline), ({ gasDay }) => gasDay);
  return [
    ...readings.filter((reading) => !isOnIrishPipeline(reading)),
    ...[...pipelineDays.values()].flatMap(listMoffatReadings),
  ];
}
