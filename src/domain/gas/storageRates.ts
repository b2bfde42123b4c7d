import type { GasStorageDay } from './GasStorageDay';
import { subtractDecimal } from '../shared/decimal';
import { addDays, listDates } from '../time/calendar';

const RATE_DAY_COUNT = 30;

export interface DailyRates extends Pick<
  GasStorageDay,
  'gasDay' | 'injectionTWh' | 'withdrawalTWh'
> {
  /** Injection minus withdrawal. */
  netTWh: number | null;
  isEstimate: boolean;
}

export interface StorageRates {
  /** The 30 gas days up to `newest`, with nulls for a day that was not reported. */
  days: DailyRates[];
  newest: DailyRates;
}

/** `rows` run oldest first. Null if none has an injection or a withdrawal. */
export function getStorageRates(rows: readonly GasStorageDay[]): StorageRates | null {
  const to = rows.findLast(
    (row) => row.injectionTWh !== null || row.withdrawalTWh !== null,
  )?.gasDay;
  if (!to) return null;

  const rowsByDate = new Map(rows.map((row) => [row.gasDay, row]));
  const days = listDates({ from: addDays(to, 1 - RATE_DAY_COUNT), to }).map((gasDay) => {
    const {
      injectionTWh = null,
      withdrawalTWh = null,
      estimated = false,
    } = rowsByDate.get(gasDay) ?? {};
    const netTWh = subtractDecimal(injectionTWh, withdrawalTWh);
    return { gasDay, injectionTWh, withdrawalTWh, netTWh, isEstimate: estimated };
  });
  return { days, newest: days.at(-1)! };
}
