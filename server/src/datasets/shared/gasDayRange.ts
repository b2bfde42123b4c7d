import { z } from 'zod';
import { SUPPLY_WINDOW_DAYS } from '../../../../src/domain/gas/daysOfSupply';
import { addYears, type DateRange } from '../../../../src/domain/time/calendar';
import { createParameterProblem } from '../../api/HttpProblem';
import { areaParameter, dateParameter } from '../../api/parameters';

export const MAX_GAS_YEAR_COUNT = 10;

/** Days of supply need this many, and LNG follows storage. */
export const DEFAULT_GAS_DAY_COUNT = SUPPLY_WINDOW_DAYS;

export const areaGasDayParameters = z.object({
  area: areaParameter,
  from: dateParameter
    .optional()
    .describe(`The first gas day. Without it, the newest ${DEFAULT_GAS_DAY_COUNT} days`),
  to: dateParameter.optional().describe('The last gas day. Defaults to today'),
});

/** Throws a 400 for a reversed or oversized range. */
export function assertGasDayRange({ from, to }: DateRange): void {
  if (from > to) throw createParameterProblem('from', 'expected a date on or before "to"');
  if (from < addYears(to, -MAX_GAS_YEAR_COUNT)) {
    throw createParameterProblem('from', `expected at most ${MAX_GAS_YEAR_COUNT} years up to "to"`);
  }
}
