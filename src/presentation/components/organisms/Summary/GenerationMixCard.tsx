import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { listMixSlices } from '../../../../domain/generation/generation';
import type { Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import { useSelectedSource } from '../../../hooks/Generation/useSelectedSource';
import { getNoGenerationMessage } from '../../../messages';
import { describeMix, formatMixFooter } from '../../../presenters/Generation/mixFigures';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { SUMMARY_ROW_COUNT } from '../../molecules/Generation/MixLegend';
import { MixPie } from '../../molecules/Generation/MixPie';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  onOpen?(): void;
}

export const GenerationMixCard = memo(function GenerationMixCard({
  country,
  onOpen,
}: Props): ReactElement {
  const { generation, getCurrentInterval } = useCurrentGeneration(country);
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const [selectedSource, selectSource] = useSelectedSource(country);

  return (
    <DataCard
      id="generation-mix"
      title={t`Generation mix`}
      queries={[generation]}
      onOpen={onOpen}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={SUMMARY_ROW_COUNT * MIN_TOUCH_SIZE + 26}
      getResult={getCurrentInterval}
      getFooter={(interval) => formatMixFooter(interval, nowMs, formatter)}
      getFigure={(interval) => describeMix(interval, country, formatter)}
    >
      {(interval) => (
        <>
          <MixPie
            slices={listMixSlices(interval.mix)}
            selectedSource={selectedSource}
            onSelect={selectSource}
          />
          <CoverageNote country={country} interval={interval} />
        </>
      )}
    </DataCard>
  );
});
