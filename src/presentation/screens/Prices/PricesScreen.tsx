import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPriceQuery, type PriceRange } from '../../../application/queries/prices';
import { COUNTRIES, getCountry } from '../../../domain/places/countries';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import {
  createRangeOption,
  listHistoryRangeOptions,
} from '../../components/organisms/Chart/rangeOptions';
import { DayComparisonCard } from '../../components/organisms/History/DayComparisonCard';
import { DayStepper } from '../../components/organisms/History/DayStepper';
import { MonthPriceCard } from '../../components/organisms/History/MonthPriceCard';
import { NegativeHoursCard } from '../../components/organisms/History/NegativeHoursCard';
import { ZonePicker } from '../../components/organisms/Picker/ZonePicker';
import { PlannerCard } from '../../components/organisms/Planning/PlannerCard';
import { TariffRow } from '../../components/organisms/Planning/TariffRow';
import { DayAheadCard } from '../../components/organisms/Prices/DayAheadCard';
import { HouseholdPriceCard } from '../../components/organisms/Prices/HouseholdPriceCard';
import { PriceHistoryCard } from '../../components/organisms/Prices/PriceHistoryCard';
import { FullWidthItem } from '../../components/organisms/Screen/FullWidthItem';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { NoHourlyPriceCard } from '../../components/organisms/Summary/NoHourlyPriceCard';
import { spacing } from '../../components/theme/metrics';
import { useDeviceTime } from '../../hooks/App/useDeviceTime';
import { useFormatter } from '../../hooks/App/useFormatter';
import { useMarketDate } from '../../hooks/App/useMarketDate';
import { useChartPeriod } from '../../hooks/History/useChartPeriod';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { useZone } from '../../hooks/Prices/useZone';
import { useIsOffline } from '../../hooks/Query/useIsOffline';
import { useQuery } from '../../hooks/Query/useQuery';
import { formatDayAheadTitle } from '../../presenters/History/periodNotes';

const COUNTRY_CODES = COUNTRIES.filter((country) => country.biddingZone !== null).map(
  ({ code }) => code,
);

function listRangeOptions(): ChoiceOption<PriceRange>[] {
  return [
    createRangeOption(
      'current',
      t({ message: 'Day', context: 'chart range', comment: 'One day, in at most 5 characters' }),
      t`today and tomorrow`,
    ),
    ...listHistoryRangeOptions(),
  ];
}

export function PricesScreen(): ReactElement {
  const [countryCode] = useBrowsedArea();
  const country = getCountry(countryCode);
  const { zone } = useZone(country);
  const formatter = useFormatter();
  const context = useMemo(() => zone && { country, zone, formatter }, [country, zone, formatter]);
  const prices = useQuery(createPriceQuery(country.code, zone, 'current'));
  const hasExchangePrice = context !== null && !prices.isWithheld;
  // Offline, an uncached zone hides the cards, so its picker joins the controls that stay visible.
  const isOffline = useIsOffline();
  const hasZoneCard = !isOffline && country.zones.length > 1;
  const monthCardIndex = hasZoneCard ? 2 : 1;
  const { period, selectRange, month, selectMonth, actions, listRef } = useChartPeriod<PriceRange>(
    'current',
    monthCardIndex,
  );
  const { range, date } = period;
  const time = useDeviceTime();
  const today = useMarketDate();
  const isDayRange = range === 'current';
  const dayStepper = (
    <DayStepper
      date={date}
      currentTitle={formatDayAheadTitle(prices.rows, time)}
      onChange={actions.openDay}
    />
  );

  return (
    <ScreenFrame
      title={t`Prices`}
      controls={
        <View style={styles.controls}>
          <AreaRangeControls
            areaCodes={COUNTRY_CODES}
            rangeOptions={hasExchangePrice ? listRangeOptions() : []}
            range={range}
            onRangeChange={selectRange}
          />
          {isOffline && <ZonePicker country={country} />}
        </View>
      }
    >
      <ScreenCardList ref={listRef}>
        {hasZoneCard && (
          <FullWidthItem>
            <ZonePicker country={country} />
          </FullWidthItem>
        )}
        {hasExchangePrice && !isDayRange && (
          <PriceHistoryCard period={period} context={context} actions={actions} />
        )}
        {hasExchangePrice && range === '5y' && (
          <MonthPriceCard context={context} month={month} onMonthChange={selectMonth} />
        )}
        {hasExchangePrice && !isDayRange && <NegativeHoursCard context={context} period={period} />}
        {!hasExchangePrice && <NoHourlyPriceCard country={country} prices={prices} />}
        {(isDayRange || !hasExchangePrice) && <PlannerCard country={country} />}
        {hasExchangePrice &&
          isDayRange &&
          (date === null ? (
            <DayAheadCard context={context} controls={dayStepper} />
          ) : (
            <PriceHistoryCard
              period={period}
              context={context}
              actions={actions}
              controls={dayStepper}
            />
          ))}
        {hasExchangePrice && date !== null && <DayComparisonCard country={country} date={date} />}
        {hasExchangePrice && <TariffRow country={country} />}
        {hasExchangePrice && isDayRange && date === null && (
          <DayComparisonCard country={country} date={today} />
        )}
        {hasExchangePrice && isDayRange && <NegativeHoursCard context={context} period={period} />}
        {hasExchangePrice && country.isEU && <HouseholdPriceCard country={country} />}
      </ScreenCardList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
