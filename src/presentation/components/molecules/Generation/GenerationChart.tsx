import { memo, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { ENERGY_SOURCES } from '../../../../domain/generation/GenerationSample';
import { describeGenerationHistory } from '../../../presenters/Generation/generationFigures';
import { shiftDecimal } from '../../../../domain/shared/decimal';
import { sumSources } from '../../../../domain/generation/generation';
import {
  isSlotIncomplete,
  type GenerationHistory,
} from '../../../../domain/generation/generationHistory';
import { joinSlots } from '../../../../domain/time/slots';
import { sourceColors } from '../../theme/palette';
import { annotateAxis, createDateAxis, createTimeAxis } from '../Chart/chartAxes';
import type { ChartAxis } from '../Chart/chartTypes';
import { StackedAreaChart } from '../Chart/StackedAreaChart';
import { formatSlotCoverage } from '../../../presenters/Generation/coverage';
import { getSourceName } from '../../../presenters/Generation/sourceNames';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { Formatter } from '../../../i18n/Formatter';

interface Props {
  history: GenerationHistory;
  country: Country;
}

/** From this mean output the axis counts in GW. */
const GIGAWATT_AXIS_FROM_MW = 2000;

function createAxis(slots: GenerationHistory['slots'], formatter: Formatter): ChartAxis {
  const dates = slots.flatMap((slot) => ('date' in slot ? slot.date : []));
  if (dates.length > 0) return createDateAxis(dates, formatter);

  const span = joinSlots(slots);
  return createTimeAxis(span, (span.endMs - span.startMs) / slots.length, formatter);
}

export const GenerationChart = memo(function GenerationChart({
  history,
  country,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { slots, mean, cutOffMs } = history;
  const isInGigawatts = (sumSources(mean.mix) ?? 0) >= GIGAWATT_AXIS_FROM_MW;

  return (
    <StackedAreaChart
      summary={`${describeGenerationHistory(history, country, formatter).statement}.`}
      unit={isInGigawatts ? 'GW' : 'MW'}
      toAxisValue={(mw) => shiftDecimal(mw, isInGigawatts ? -3 : 0)}
      axis={annotateAxis(createAxis(slots, formatter), (index) =>
        formatSlotCoverage(slots[index]!, cutOffMs, formatter),
      )}
      series={ENERGY_SOURCES.filter((source) => source in mean.mix).map((source) => ({
        name: getSourceName(source),
        color: sourceColors[source],
        values: slots.map((slot) => slot.mean?.mix[source] ?? null),
      }))}
      totals={slots.map((slot) => slot.mean && sumSources(slot.mean.mix))}
      incompleteFlags={slots.map(isSlotIncomplete)}
      formatValue={formatter.formatNumber}
      valueUnit="MW"
      height={216}
    />
  );
});
