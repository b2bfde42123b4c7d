import { t } from '@lingui/core/macro';
import { memo, useState, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { describeMix, tabulateMix } from '../../../presenters/Generation/mixFigures';
import { listMixSlices, sumSources } from '../../../../domain/generation/generation';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { getNoGenerationMessage } from '../../../messages';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { MIX_PIE_SIZE } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { MixPie } from '../../molecules/Generation/MixPie';
import type { EnergySource } from '../../../../domain/generation/GenerationSample';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  country: Country;
  /** Lists every source with its MW, and offers the export. */
  isDetailed?: boolean;
  onOpen?(): void;
}

export const GenerationMixCard = memo(function GenerationMixCard({
  country,
  isDetailed,
  onOpen,
}: Props): ReactElement {
  const { generation, getCurrentInterval } = useCurrentGeneration(country);
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();

  // The state lives here, so that the exported image shows the same slice.
  const [selection, setSelection] = useState<{ country: Country; source: EnergySource }>();

  return (
    <DataCard
      id={isDetailed ? 'current-mix' : 'generation-mix'}
      title={isDetailed ? t`Current mix` : t`Generation mix`}
      queries={[generation]}
      onOpen={onOpen}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={MIX_PIE_SIZE + 26}
      getResult={getCurrentInterval}
      getFooter={({ mix, startMs }) => {
        const total = formatter.formatQuantity(sumSources(mix), 'MW');
        const time = formatter.formatRecentInstant(startMs, nowMs);
        return t({ message: `${total} at ${time}`, comment: 'Like "10,000 MW at 14:15"' });
      }}
      getFigure={(interval) => describeMix(interval, country, formatter)}
      getTable={isDetailed ? (interval) => tabulateMix(interval, country, formatter) : undefined}
    >
      {(interval) => (
        <>
          <MixPie
            slices={listMixSlices(interval.mix)}
            selectedSource={selection?.country === country ? selection.source : undefined}
            isDetailed={isDetailed}
            onSelect={(source) => setSelection({ country, source })}
          />
          <CoverageNote country={country} interval={interval} />
        </>
      )}
    </DataCard>
  );
});
