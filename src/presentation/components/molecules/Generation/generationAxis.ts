import type { GenerationHistory } from '../../../../domain/generation/generationHistory';
import { joinSlots } from '../../../../domain/time/slots';
import type { Formatter } from '../../../i18n/Formatter';
import { formatHistoryCoverage } from '../../../presenters/Generation/historyPeriods';
import { annotateAxis, createDateAxis, createMonthAxis, createTimeAxis } from '../Chart/chartAxes';
import type { ChartAxis } from '../Chart/chartTypes';

function createSlotAxis({ step, slots }: GenerationHistory, formatter: Formatter): ChartAxis {
  const dates = slots.flatMap((slot) => ('date' in slot ? slot.date : []));
  if (step === 'month') return createMonthAxis(dates, formatter);
  if (step === 'day') return createDateAxis(dates, formatter);

  const span = joinSlots(slots);
  return createTimeAxis(span, (span.endMs - span.startMs) / slots.length, formatter);
}

/** A point for each slot. The read-out of a running or partial one says so. */
export function createGenerationAxis(history: GenerationHistory, formatter: Formatter): ChartAxis {
  return annotateAxis(createSlotAxis(history, formatter), (index) =>
    formatHistoryCoverage(history, index, formatter),
  );
}
