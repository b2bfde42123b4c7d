import { removeBinaryError } from '../shared/precision';
import { addDays, listDates } from '../time/calendar';
import { YEAR_DAYS } from './daysOfSupply';
import type { LngDay } from './LngDay';

export interface LngYear {
  newest: LngDay;
  /** The newest send-out over the send-out capacity. It can pass 100. */
  utilisationPct: number | null;
  /** The 365 gas days up to `newest`, with null for a day that was not reported. */
  days: Pick<LngDay, 'gasDay' | 'sendOutTWh' | 'sendOutCapacityTWh' | 'fullPct' | 'estimated'>[];
}

const UNREPORTED_DAY = {
  sendOutTWh: null,
  sendOutCapacityTWh: null,
  fullPct: null,
  estimated: false,
};

/** `rows` run oldest first. Null if none has a tank level or a send-out. */
export function getLngYear(rows: readonly LngDay[]): LngYear | null {
  const newest = rows.findLast((row) => row.fullPct !== null || row.sendOutTWh !== null);
  if (!newest) return null;

  const { gasDay: to, sendOutTWh, sendOutCapacityTWh } = newest;
  const rowsByDate = new Map(rows.map((row) => [row.gasDay, row]));
  return {
    newest,
    utilisationPct:
      sendOutTWh === null || !sendOutCapacityTWh
        ? null
        : removeBinaryError((100 * sendOutTWh) / sendOutCapacityTWh),
    days: listDates({ from: addDays(to, 1 - YEAR_DAYS), to }).map(
      (gasDay) => rowsByDate.get(gasDay) ?? { ...UNREPORTED_DAY, gasDay },
    ),
  };
}
