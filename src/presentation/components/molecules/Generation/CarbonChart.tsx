import { memo, type ReactElement } from 'react';
import { getCarbonIntensity } from '../../../../domain/generation/carbon';
import {
  isSlotIncomplete,
  type GenerationHistory,
} from '../../../../domain/generation/generationHistory';
import type { Country } from '../../../../domain/places/Country';
import { useFormatter } from '../../../hooks/App/useFormatter';
import {
  CARBON_UNIT,
  describeCarbonIntensity,
  formatCarbonIntensity,
  getCarbonTitle,
} from '../../../presenters/Generation/carbonFigures';
import { formatCoveredHistoryPeriod } from '../../../presenters/Generation/historyPeriods';
import { palette } from '../../theme/palette';
import { LineChart } from '../Chart/LineChart';
import { createGenerationAxis } from './generationAxis';

interface Props {
  history: GenerationHistory;
  country: Country;
}

export const CarbonChart = memo(function CarbonChart({ history, country }: Props): ReactElement {
  const formatter = useFormatter();
  const { slots, mean } = history;
  const figure = describeCarbonIntensity(
    mean,
    country,
    formatter,
    formatCoveredHistoryPeriod(history, formatter),
  );

  return (
    <LineChart
      summary={`${figure?.statement ?? getCarbonTitle()}.`}
      unit={CARBON_UNIT}
      axis={createGenerationAxis(history, formatter)}
      series={[
        {
          name: getCarbonTitle(),
          color: palette.selected,
          pattern: 'solid',
          values: slots.map(
            (slot) => getCarbonIntensity(slot.mean?.mix ?? {}, country.code)?.gPerKWh ?? null,
          ),
        },
      ]}
      incompleteFlags={slots.map(isSlotIncomplete)}
      formatValue={(gPerKWh) => formatCarbonIntensity(gPerKWh, formatter)}
      height={150}
    />
  );
});
