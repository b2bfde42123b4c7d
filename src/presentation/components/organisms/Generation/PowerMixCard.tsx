import { t } from '@lingui/core/macro';
import { useCallback, useState, type ReactElement } from 'react';
import { listMixSlices, type GenerationInterval } from '../../../../domain/generation/generation';
import type { Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import type { GenerationHistorySource } from '../../../hooks/Generation/useGenerationHistory';
import { useSelectedSource } from '../../../hooks/Generation/useSelectedSource';
import { getNoGenerationMessage } from '../../../messages';
import {
  describeGenerationHistory,
  toMeanTable,
} from '../../../presenters/Generation/generationFigures';
import {
  formatMeanNote,
  getNoPeriodGenerationMessage,
} from '../../../presenters/Generation/historyPeriods';
import {
  describeMix,
  formatMixFooter,
  tabulateMix,
} from '../../../presenters/Generation/mixFigures';
import { SegmentedControl } from '../../molecules/Common/SegmentedControl';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { MixPie } from '../../molecules/Generation/MixPie';
import { MIX_PIE_SIZE } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  source: GenerationHistorySource;
  /** Names the screen's range or day on the switch. */
  periodTitle: string;
}

/** The current mix with every source, and a switch to the mean of the screen's period. */
export function PowerMixCard({ country, source, periodTitle }: Props): ReactElement {
  const { generation, getCurrentInterval } = useCurrentGeneration(country);
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const [isCurrent, setIsCurrent] = useState(true);
  const [selectedSource, selectSource] = useSelectedSource(country);
  const { getHistory } = source;
  const getMean = useCallback(() => getHistory()?.mean ?? null, [getHistory]);

  return (
    <DataCard<GenerationInterval>
      id="current-mix"
      title={isCurrent ? t`Current mix` : t`Average mix`}
      queries={[isCurrent ? generation : source.generation]}
      controls={
        <SegmentedControl
          label={t`Period of the mix`}
          options={[
            { value: true, title: t`Now` },
            { value: false, title: periodTitle },
          ]}
          value={isCurrent}
          onChange={setIsCurrent}
        />
      }
      emptyMessage={isCurrent ? getNoGenerationMessage(country) : getNoPeriodGenerationMessage()}
      skeletonHeight={MIX_PIE_SIZE + 26}
      getResult={isCurrent ? getCurrentInterval : getMean}
      getFooter={(interval) =>
        isCurrent
          ? formatMixFooter(interval, nowMs, formatter)
          : formatMeanNote(getHistory()!, nowMs, formatter)
      }
      getFigure={(interval) =>
        isCurrent
          ? describeMix(interval, country, formatter)
          : describeGenerationHistory(getHistory()!, country, formatter)
      }
      getTable={(interval) => {
        const table = tabulateMix(interval, country, formatter);
        return isCurrent ? table : toMeanTable(table, getHistory()!, formatter);
      }}
    >
      {(interval) => (
        <>
          <MixPie
            isDetailed
            slices={listMixSlices(interval.mix)}
            selectedSource={selectedSource}
            onSelect={selectSource}
          />
          <CoverageNote country={country} interval={interval} />
        </>
      )}
    </DataCard>
  );
}
