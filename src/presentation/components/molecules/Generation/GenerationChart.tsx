import { memo, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import {
  ENERGY_SOURCE_NAMES,
  ENERGY_SOURCES,
} from '../../../../domain/generation/GenerationSample';
import { describeGenerationHistory } from '../../../presenters/Generation/generationFigures';
import { formatNumber } from '../../../../domain/format/numbers';
import { shiftDecimal } from '../../../../domain/shared/decimal';
import { sumSources } from '../../../../domain/generation/generation';
import type { GenerationHistory } from '../../../../domain/generation/generationHistory';
import { joinSlots } from '../../../../domain/time/slots';
import { sourceColors } from '../../theme/palette';
import { annotateAxis, createDateAxis, createTimeAxis } from '../Chart/chartAxes';
import type { ChartAxis } from '../Chart/chartTypes';
import { StackedAreaChart } from '../Chart/StackedAreaChart';

interface Props {
  history: GenerationHistory;
  country: Country;
  timeZone: string;
}

/** From this mean output the axis counts in GW. */
const GIGAWATT_AXIS_FROM_MW = 2000;

function createAxis(slots: GenerationHistory['slots'], timeZone: string): ChartAxis {
  const dates = slots.flatMap((slot) => ('date' in slot ? slot.date : []));
  if (dates.length > 0) return createDateAxis(dates);

  const span = joinSlots(slots);
  return createTimeAxis(span, (span.endMs - span.startMs) / slots.length, timeZone);
}

export const GenerationChart = memo(function GenerationChart({
  history,
  country,
  timeZone,
}: Props): ReactElement {
  const { slots, mean } = history;
  const isInGigawatts = (sumSources(mean.mix) ?? 0) >= GIGAWATT_AXIS_FROM_MW;

  return (
    <StackedAreaChart
      summary={`${describeGenerationHistory(history, country, timeZone).statement}.`}
      unit={isInGigawatts ? 'GW' : 'MW'}
      toAxisValue={(mw) => shiftDecimal(mw, isInGigawatts ? -3 : 0)}
      axis={annotateAxis(createAxis(slots, timeZone), (index) => slots[index]?.qualifier)}
      series={ENERGY_SOURCES.filter((source) => source in mean.mix).map((source) => ({
        name: ENERGY_SOURCE_NAMES[source],
        color: sourceColors[source],
        values: slots.map((slot) => slot.mean?.mix[source] ?? null),
      }))}
      totals={slots.map((slot) => slot.mean && sumSources(slot.mean.mix))}
      formatValue={formatNumber}
      valueUnit="MW"
      height={216}
    />
  );
});
