import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import type { GenerationRange } from '../../../domain/generation/GenerationSample';
import { COUNTRIES, getCountry } from '../../../domain/places/countries';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import {
  createRangeOption,
  listHistoryRangeOptions,
} from '../../components/organisms/Chart/rangeOptions';
import { GenerationHistoryCard } from '../../components/organisms/Generation/GenerationHistoryCard';
import { RenewableTrendCard } from '../../components/organisms/Generation/RenewableTrendCard';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { getNoGenerationMessage } from '../../messages';
import { Icon } from '../../components/atoms/Common/Icon';
import { ListRow } from '../../components/molecules/Common/ListRow';
import { RowGroup } from '../../components/molecules/Common/RowGroup';
import { SourceGroupCard } from '../../components/organisms/Generation/SourceGroupCard';
import { GenerationMixCard } from '../../components/organisms/Summary/GenerationMixCard';
import { useOpenScreen } from '../../hooks/Navigation/useOpenScreen';

const COUNTRY_CODES = COUNTRIES.filter((country) => country.hasGeneration).map(({ code }) => code);

function listRangeOptions(): ChoiceOption<GenerationRange>[] {
  return [
    createRangeOption(
      '24h',
      t({ message: '24h', comment: '24 hours, in at most 4 characters' }),
      t`last 24 hours`,
    ),
    ...listHistoryRangeOptions(),
  ];
}

export function PowerScreen(): ReactElement {
  const [countryCode] = useBrowsedArea();
  const [range, setRange] = useState<GenerationRange>('24h');
  const country = getCountry(countryCode);
  const openScreen = useOpenScreen();

  return (
    <ScreenFrame
      title={t({ message: 'Power', context: 'screen title', comment: 'Electricity' })}
      subtitle={country.hasGeneration ? undefined : t`Generation by source`}
      controls={
        <AreaRangeControls
          areaCodes={COUNTRY_CODES}
          rangeOptions={listRangeOptions()}
          range={range}
          onRangeChange={setRange}
        />
      }
    >
      {country.hasGeneration ? (
        <ScreenCardList>
          <GenerationHistoryCard country={country} range={range} />
          <SourceGroupCard country={country} />
          <RowGroup>
            <ListRow
              title={t`Electricity prices`}
              detail={t`Today, tomorrow and the cheapest hours`}
              leading={<Icon name="pricetag-outline" size={22} />}
              icon="chevron-forward"
              onPress={() => openScreen('Prices', country.code)}
            />
          </RowGroup>
          <GenerationMixCard country={country} isDetailed />
          <RenewableTrendCard country={country} range={range === '1y' ? '1y' : '30d'} />
        </ScreenCardList>
      ) : (
        <ScreenCardList>
          <EmptyState
            icon="flash-off-outline"
            title={t`No generation data`}
            detail={`${getNoGenerationMessage(country)} ${t`Choose another country above.`}`}
          />
        </ScreenCardList>
      )}
    </ScreenFrame>
  );
}
