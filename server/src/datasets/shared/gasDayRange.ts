import { addYears, type DateRange } from '../../../../src/domain/time/calendar';
import { createParameterProblem } from '../../api/HttpProblem';

export const MAX_GAS_YEAR_COUNT = 10;

/** Throws a 400 for a reversed or oversized range. */
export function assertGasDayRange({ from, to }: DateRange): void {
  if (from > to) throw createParameterProblem('from', 'expected a date on or before "to"');
  if (from < addYears(to, -MAX_GAS_YEAR_COUNT)) {
    throw createParameterProblem('from', `expected at most ${MAX_GAS_YEAR_COUNT} years up to "to"`);
  }
}
