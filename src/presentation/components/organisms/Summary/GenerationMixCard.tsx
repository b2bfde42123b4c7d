import { type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { describeMix, tabulateMix } from '../../../presenters/Generation/mixFigures';
import { formatQuantity } from '../../../../domain/format/numbers';
import { formatRecentInstant } from '../../../../domain/format/times';
import { listMixSlices, sumSources } from '../../../../domain/generation/generation';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { getNoGenerationMessage } from '../../../messages';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { MIX_PIE_SIZE } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { MixPie } from '../../molecules/Generation/MixPie';

interface Props {
  country: Country;
  /** Lists every source with its MW, and offers the export. */
  isDetailed?: boolean;
  onOpen?(): void;
}

export function GenerationMixCard({ country, isDetailed, onOpen }: Props): ReactElement {
  const { generation, getNewestInterval } = useCurrentGeneration(country);
  const time = useDeviceTime();

  return (
    <DataCard
      id={isDetailed ? 'current-mix' : 'generation-mix'}
      title={isDetailed ? 'Current mix' : 'Generation mix'}
      queries={[generation]}
      onOpen={onOpen}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={MIX_PIE_SIZE + 26}
      getResult={getNewestInterval}
      getFooter={({ mix, startMs }) =>
        `${formatQuantity(sumSources(mix), 'MW')} at ${formatRecentInstant(startMs, time)}`
      }
      getFigure={(interval) => describeMix(interval, country, time.timeZone)}
      getTable={
        isDetailed ? (interval) => tabulateMix(interval, country, time.timeZone) : undefined
      }
    >
      {({ mix }) => (
        <>
          <MixPie key={country.code} slices={listMixSlices(mix)} isDetailed={isDetailed} />
          <CoverageNote country={country} />
        </>
      )}
    </DataCard>
  );
}
