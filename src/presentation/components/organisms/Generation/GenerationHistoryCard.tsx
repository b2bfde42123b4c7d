import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { createLoadQuery, type PowerRange } from '../../../../application/queries/generation';
import { listDemandIntervals } from '../../../../domain/generation/demand';
import type { Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import {
  toPowerPeriod,
  type GenerationHistorySource,
} from '../../../hooks/Generation/useGenerationHistory';
import type { ChartPeriod, PeriodActions } from '../../../hooks/History/useChartPeriod';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoGenerationMessage } from '../../../messages';
import { formatDemandSentence } from '../../../presenters/Generation/demandFigures';
import {
  describeGenerationHistory,
  tabulateGenerationHistory,
} from '../../../presenters/Generation/generationFigures';
import { formatHistoryFooter } from '../../../presenters/Generation/historyPeriods';
import { getLatestTitle, getNoDayDataMessage } from '../../../presenters/History/periodNotes';
import { AppText } from '../../atoms/Common/AppText';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { GenerationChart } from '../../molecules/Generation/GenerationChart';
import { DataCard } from '../Card/DataCard';
import { DayStepper } from '../History/DayStepper';

interface Props {
  country: Country;
  period: ChartPeriod<PowerRange>;
  source: GenerationHistorySource;
  actions: PeriodActions;
}

export function GenerationHistoryCard({ country, period, source, actions }: Props): ReactElement {
  const load = useQuery(createLoadQuery(country.code, toPowerPeriod(period)));
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const { range, date } = period;
  const isDayRange = range === '24h';
  const newestDemand = isDayRange && !date ? listDemandIntervals(load.rows).at(-1) : undefined;
  const hasNoDemand = load.hasResponse && load.rows.length === 0;

  return (
    <DataCard
      id="generation-by-source"
      title={hasNoDemand ? t`Generation by source` : t`Generation and demand`}
      // Demand adds its credit, but its failure or delay is not that of generation.
      queries={[
        { ...source.generation, sourceIds: [...source.generation.sourceIds, ...load.sourceIds] },
      ]}
      controls={
        isDayRange && (
          <DayStepper
            date={date}
            currentTitle={source.generation.isDelayed ? getLatestTitle() : t`Last 24 hours`}
            onChange={actions.openDay}
          />
        )
      }
      emptyMessage={date ? getNoDayDataMessage() : getNoGenerationMessage(country)}
      skeletonHeight={304}
      getResult={source.getHistory}
      getFooter={(history) => formatHistoryFooter(history, nowMs, formatter)}
      getFigure={(history) => describeGenerationHistory(history, country, formatter)}
      getTable={(history) => tabulateGenerationHistory(history, country, formatter, load.rows)}
      renderImage={(history) => (
        <>
          <GenerationChart history={history} load={load.rows} country={country} />
          <CoverageNote country={country} interval={history.mean} slots={history.slots} />
        </>
      )}
    >
      {(history) => (
        <>
          {newestDemand && (
            <AppText testID="demand-now" variant="bodyStrong">
              {formatDemandSentence(newestDemand, nowMs, formatter)}
            </AppText>
          )}
          <GenerationChart
            history={history}
            load={load.rows}
            country={country}
            actions={isDayRange ? undefined : actions}
          />
          {load.hasFailed && !load.hasResponse && (
            <AppText variant="footnote">{t`Demand could not be loaded. Pull down to try again.`}</AppText>
          )}
          <CoverageNote country={country} interval={history.mean} slots={history.slots} />
        </>
      )}
    </DataCard>
  );
}
