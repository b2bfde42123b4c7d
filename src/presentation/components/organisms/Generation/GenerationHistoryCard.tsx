import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { createGenerationQuery } from '../../../../application/queries/generation';
import type { Country } from '../../../../domain/places/Country';
import type { GenerationRange } from '../../../../domain/generation/GenerationSample';
import {
  describeGenerationHistory,
  tabulateGenerationHistory,
} from '../../../presenters/Generation/generationFigures';
import { joinParts } from '../../../i18n/joinParts';
import {
  getGenerationHistory,
  type GenerationHistory,
} from '../../../../domain/generation/generationHistory';
import { getMarketDate } from '../../../../domain/time/marketTime';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoGenerationMessage } from '../../../messages';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { GenerationChart } from '../../molecules/Generation/GenerationChart';
import { DataCard } from '../Card/DataCard';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { Formatter } from '../../../i18n/Formatter';
import { formatSlotCoverage } from '../../../presenters/Generation/coverage';

interface Props {
  country: Country;
  range: GenerationRange;
}

function formatFooter(
  { slots, reportedUntilMs, cutOffMs }: GenerationHistory,
  range: GenerationRange,
  nowMs: number,
  formatter: Formatter,
): string {
  const lastSlot = slots.at(-1)!;
  if (range === '1y') {
    const date = formatter.formatRecentDate(getMarketDate(lastSlot.startMs), nowMs);
    return joinParts(
      t`Daily averages to ${date}`,
      formatSlotCoverage(lastSlot, cutOffMs, formatter),
    );
  }
  const time = formatter.formatRecentInstant(
    range === '24h' ? lastSlot.startMs : reportedUntilMs,
    nowMs,
  );
  return range === '24h'
    ? t({ message: `To ${time}`, comment: 'Where a chart ends' })
    : t`Hourly averages to ${time}`;
}

export function GenerationHistoryCard({ country, range }: Props): ReactElement {
  const generation = useQuery(createGenerationQuery(country.code, range));
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const today = useMarketDate();
  const { rows } = generation;
  const getResult = useCallback(
    () => getGenerationHistory(rows, range, today),
    [rows, range, today],
  );

  return (
    <DataCard
      id="generation-by-source"
      title={t`Generation by source`}
      queries={[generation]}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={304}
      getResult={getResult}
      getFooter={(history) => formatFooter(history, range, nowMs, formatter)}
      getFigure={(history) => describeGenerationHistory(history, country, formatter)}
      getTable={(history) => tabulateGenerationHistory(history, country, formatter)}
    >
      {(history) => (
        <>
          <GenerationChart history={history} country={country} />
          <CoverageNote country={country} interval={history.mean} slots={history.slots} />
        </>
      )}
    </DataCard>
  );
}
