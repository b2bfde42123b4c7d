import { useMemo, useState, type ReactElement } from 'react';
import type { GenerationRange } from '../../../domain/generation/GenerationSample';
import { COUNTRIES, getCountry } from '../../../domain/places/countries';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import { HISTORY_RANGE_OPTIONS } from '../../components/organisms/Chart/rangeOptions';
import { CurrentPowerCards } from '../../components/organisms/Generation/CurrentPowerCards';
import { GenerationHistoryCard } from '../../components/organisms/Generation/GenerationHistoryCard';
import { RenewableTrendCard } from '../../components/organisms/Generation/RenewableTrendCard';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { getNoGenerationMessage } from '../../messages';

const COUNTRY_CODES = COUNTRIES.filter((country) => country.hasGeneration).map(({ code }) => code);

const RANGE_OPTIONS: readonly ChoiceOption<GenerationRange>[] = [
  { value: '24h', title: '24h', label: '24h, last 24 hours' },
  ...HISTORY_RANGE_OPTIONS,
];

export function PowerScreen(): ReactElement {
  const [countryCode] = useBrowsedArea();
  const [range, setRange] = useState<GenerationRange>('24h');
  const country = getCountry(countryCode);
  const trendRange = range === '1y' ? '1y' : '30d';
  // Most range switches leave the trend as it is.
  const trendCard = useMemo(
    () => <RenewableTrendCard country={country} range={trendRange} />,
    [country, trendRange],
  );

  return (
    <ScreenFrame
      title="Power"
      subtitle={country.hasGeneration ? undefined : 'Generation by source'}
      controls={
        <AreaRangeControls
          areaCodes={COUNTRY_CODES}
          rangeOptions={RANGE_OPTIONS}
          range={range}
          onRangeChange={setRange}
        />
      }
    >
      <ScreenCardList>
        {country.hasGeneration ? (
          <>
            <GenerationHistoryCard country={country} range={range} />
            <CurrentPowerCards country={country} />
            {trendCard}
          </>
        ) : (
          <EmptyState
            icon="flash-off-outline"
            title="No generation data"
            detail={`${getNoGenerationMessage(country)} Choose another country above.`}
          />
        )}
      </ScreenCardList>
    </ScreenFrame>
  );
}
