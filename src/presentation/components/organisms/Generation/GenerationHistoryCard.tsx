import { useCallback, type ReactElement } from 'react';
import { createGenerationQuery } from '../../../../application/queries/generation';
import type { Country } from '../../../../domain/places/Country';
import type { GenerationRange } from '../../../../domain/generation/GenerationSample';
import {
  describeGenerationHistory,
  tabulateGenerationHistory,
} from '../../../presenters/Generation/generationFigures';
import { joinParts } from '../../../i18n/joinParts';
import { formatRecentDate, formatRecentInstant } from '../../../../domain/format/times';
import { type DeviceTime } from '../../../../domain/time/DeviceTime';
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

interface Props {
  country: Country;
  range: GenerationRange;
}

function formatFooter(
  { slots, reportedUntilMs }: GenerationHistory,
  range: GenerationRange,
  time: DeviceTime,
): string {
  const { startMs, qualifier } = slots.at(-1)!;
  if (range === '24h') return `To ${formatRecentInstant(startMs, time)}`;
  if (range !== '1y') return `Hourly averages to ${formatRecentInstant(reportedUntilMs, time)}`;
  return joinParts(
    `Daily averages to ${formatRecentDate(getMarketDate(startMs), time)}`,
    qualifier,
  );
}

export function GenerationHistoryCard({ country, range }: Props): ReactElement {
  const generation = useQuery(createGenerationQuery(country.code, range));
  const time = useDeviceTime();
  const today = useMarketDate();
  const { rows } = generation;
  const getResult = useCallback(
    () => getGenerationHistory(rows, range, today),
    [rows, range, today],
  );

  return (
    <DataCard
      id="generation-by-source"
      title="Generation by source"
      queries={[generation]}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={304}
      getResult={getResult}
      getFooter={(history) => formatFooter(history, range, time)}
      getFigure={(history) => describeGenerationHistory(history, country, time.timeZone)}
      getTable={(history) => tabulateGenerationHistory(history, country, time.timeZone)}
    >
      {(history) => (
        <>
          <GenerationChart history={history} country={country} timeZone={time.timeZone} />
          <CoverageNote country={country} />
        </>
      )}
    </DataCard>
  );
}
