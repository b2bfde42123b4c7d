import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import type { PowerRange } from '../../../application/queries/generation';
import { COUNTRIES, getCountry } from '../../../domain/places/countries';
import { Icon } from '../../components/atoms/Common/Icon';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import { ListRow } from '../../components/molecules/Common/ListRow';
import { RowGroup } from '../../components/molecules/Common/RowGroup';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import {
  createRangeOption,
  listHistoryRangeOptions,
} from '../../components/organisms/Chart/rangeOptions';
import { CarbonCard } from '../../components/organisms/Generation/CarbonCard';
import { GenerationHistoryCard } from '../../components/organisms/Generation/GenerationHistoryCard';
import { PowerMixCard } from '../../components/organisms/Generation/PowerMixCard';
import { RenewableTrendCard } from '../../components/organisms/Generation/RenewableTrendCard';
import { SourceGroupCard } from '../../components/organisms/Generation/SourceGroupCard';
import { DayComparisonCard } from '../../components/organisms/History/DayComparisonCard';
import { MonthMixCard } from '../../components/organisms/History/MonthMixCard';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { useFormatter } from '../../hooks/App/useFormatter';
import { useGenerationHistory } from '../../hooks/Generation/useGenerationHistory';
import { useChartPeriod, type PeriodActions } from '../../hooks/History/useChartPeriod';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { useOpenScreen } from '../../hooks/Navigation/useOpenScreen';
import { translate } from '../../i18n/translate';
import { getNoGenerationMessage } from '../../messages';

const COUNTRY_CODES = COUNTRIES.filter((country) => country.hasGeneration).map(({ code }) => code);

const MONTH_CARD_INDEX = 1;

const RANGE_TITLES: Record<PowerRange, MessageDescriptor> = {
  '24h': msg`Last 24 hours`,
  '7d': msg`Last 7 days`,
  '30d': msg`Last 30 days`,
  '1y': msg`Last 12 months`,
  '5y': msg`Last 5 years`,
};

function listRangeOptions(): ChoiceOption<PowerRange>[] {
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
  const { period, selectRange, month, selectMonth, actions, listRef } = useChartPeriod<PowerRange>(
    '24h',
    MONTH_CARD_INDEX,
  );
  const { range, date } = period;
  const country = getCountry(countryCode);
  const source = useGenerationHistory(country, period);
  const { formatDate } = useFormatter();
  const openScreen = useOpenScreen();
  // The trend is the last card, and the day that it opens is in the first.
  const trendActions = useMemo<PeriodActions>(
    () => ({
      ...actions,
      openDay(day): void {
        actions.openDay(day);
        listRef.current?.scrollToOffset({ offset: 0 });
      },
    }),
    [actions, listRef],
  );

  return (
    <ScreenFrame
      title={t({ message: 'Power', context: 'screen title', comment: 'Electricity' })}
      subtitle={country.hasGeneration ? undefined : t`Generation by source`}
      controls={
        <AreaRangeControls
          areaCodes={COUNTRY_CODES}
          rangeOptions={listRangeOptions()}
          range={range}
          onRangeChange={selectRange}
        />
      }
    >
      {country.hasGeneration ? (
        <ScreenCardList ref={listRef}>
          <GenerationHistoryCard
            country={country}
            period={period}
            source={source}
            actions={actions}
          />
          {date !== null && <DayComparisonCard country={country} date={date} />}
          {range === '5y' && (
            <MonthMixCard
              country={country}
              source={source}
              month={month}
              onMonthChange={selectMonth}
            />
          )}
          <CarbonCard
            country={country}
            source={source}
            isCurrent={range === '24h' && date === null}
          />
          <SourceGroupCard country={country} source={source} />
          <RowGroup>
            <ListRow
              title={t`Electricity prices`}
              detail={t`Today, tomorrow and the cheapest hours`}
              leading={<Icon name="pricetag-outline" size={22} />}
              icon="chevron-forward"
              onPress={() => openScreen('Prices', country.code)}
            />
          </RowGroup>
          <PowerMixCard
            country={country}
            source={source}
            periodTitle={date ? formatDate(date, 'weekdayDay') : translate(RANGE_TITLES[range])}
          />
          <RenewableTrendCard
            country={country}
            range={range === '1y' || range === '5y' ? '1y' : '30d'}
            actions={trendActions}
          />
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
