import { range } from 'd3-array';
import { z } from 'zod';
import { CURRENCIES } from '../money/currencies';
import { DAY_MINUTES, getWallClock, minuteOfDaySchema } from './timeOfDay';

export const MAX_TARIFF_PERIODS = 6;
export const PERIOD_STEP_MINUTES = 15;
const PERIOD_DAYS = ['all', 'weekdays', 'weekends'] as const;

const WEEKEND_DAY_INDEXES = [6, 0];

/** An end at or before the start lies on the next day, so equal times mean the whole day. */
const tariffPeriodSchema = z.object({
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
  days: z.enum(PERIOD_DAYS),
  fee: z.number(),
});

/** Charges on top of the wholesale price. Fees are in the currency's bill unit per kWh. */
export const tariffSchema = z.object({
  currency: z.enum(CURRENCIES),
  /** Null means not entered. */
  baseFee: z.number().nullable().catch(null),
  vatPct: z.number().min(0).max(100).nullable().catch(null),
  periods: z.array(tariffPeriodSchema).max(MAX_TARIFF_PERIODS).catch([]),
});

export type TariffPeriod = z.infer<typeof tariffPeriodSchema>;
export type Tariff = z.infer<typeof tariffSchema>;
export type CompleteTariff = Tariff & { baseFee: number; vatPct: number };

export function isTariffComplete(tariff: Tariff | undefined): tariff is CompleteTariff {
  return tariff !== undefined && tariff.baseFee !== null && tariff.vatPct !== null;
}

/** Each minute counts for its own calendar day, also in a period that crosses midnight. */
function coversMinute(period: TariffPeriod, minute: number, isWeekend: boolean): boolean {
  const { startMinute, endMinute, days } = period;
  if (days !== 'all' && isWeekend !== (days === 'weekends')) return false;
  return startMinute < endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

export function doPeriodsOverlap(first: TariffPeriod, second: TariffPeriod): boolean {
  return range(0, DAY_MINUTES, PERIOD_STEP_MINUTES).some((minute) =>
    [false, true].some(
      (isWeekend) =>
        coversMinute(first, minute, isWeekend) && coversMinute(second, minute, isWeekend),
    ),
  );
}

export function getFeeAt(tariff: CompleteTariff, instantMs: number, timeZone: string): number {
  const wallClock = getWallClock(instantMs, timeZone);
  const minute = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
  const isWeekend = WEEKEND_DAY_INDEXES.includes(wallClock.getUTCDay());
  const period = tariff.periods.find((candidate) => coversMinute(candidate, minute, isWeekend));
  return period?.fee ?? tariff.baseFee;
}
