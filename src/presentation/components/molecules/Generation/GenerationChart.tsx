import { memo, type ReactElement } from 'react';
import { listSlotDemand } from '../../../../domain/generation/demand';
import { sumSources } from '../../../../domain/generation/generation';
import {
  isSlotIncomplete,
  type GenerationHistory,
} from '../../../../domain/generation/generationHistory';
import { ENERGY_SOURCES } from '../../../../domain/generation/GenerationSample';
import type { LoadSample } from '../../../../domain/generation/LoadSample';
import type { Country } from '../../../../domain/places/Country';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { PeriodActions } from '../../../hooks/History/useChartPeriod';
import { getDemandName } from '../../../presenters/Generation/demandFigures';
import { describeGenerationHistory } from '../../../presenters/Generation/generationFigures';
import { choosePowerUnit, convertPower } from '../../../presenters/Generation/powerUnit';
import { getSourceName } from '../../../presenters/Generation/sourceNames';
import { palette, sourceColors } from '../../theme/palette';
import type { PinAction } from '../Chart/chartTypes';
import { StackedAreaChart } from '../Chart/StackedAreaChart';
import { createPeriodPinAction } from '../History/periodPinAction';
import { createGenerationAxis } from './generationAxis';

interface Props {
  history: GenerationHistory;
  load: readonly LoadSample[];
  country: Country;
  /** Lets a pinned day or month be opened. */
  actions?: PeriodActions;
}

export const GenerationChart = memo(function GenerationChart({
  history,
  load,
  country,
  actions,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { step, slots, mean } = history;
  const unit = choosePowerUnit(sumSources(mean.mix));
  const demand = listSlotDemand(load, slots);

  return (
    <StackedAreaChart
      summary={`${describeGenerationHistory(history, country, formatter).statement}.`}
      unit={unit}
      toAxisValue={(mw) => convertPower(mw, unit)}
      axis={createGenerationAxis(history, formatter)}
      series={ENERGY_SOURCES.filter((source) => source in mean.mix).map((source) => ({
        name: getSourceName(source),
        color: sourceColors[source],
        values: slots.map((slot) => slot.mean?.mix[source] ?? null),
      }))}
      totals={slots.map((slot) => slot.mean && sumSources(slot.mean.mix))}
      line={
        demand.some((mw) => mw !== null)
          ? { name: getDemandName(), color: palette.textStrong, pattern: 'solid', values: demand }
          : undefined
      }
      incompleteFlags={slots.map(isSlotIncomplete)}
      getPinAction={
        actions &&
        ((index): PinAction =>
          createPeriodPinAction(slots[index]!, step === 'month', actions, formatter))
      }
      formatValue={formatter.formatNumber}
      valueUnit="MW"
      height={216}
    />
  );
});
