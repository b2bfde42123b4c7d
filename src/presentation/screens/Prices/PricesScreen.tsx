import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPriceQuery, type PriceRange } from '../../../application/queries/prices';
import { COUNTRIES, getCountry } from '../../../domain/places/countries';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import { listHistoryRangeOptions } from '../../components/organisms/Chart/rangeOptions';
import { ZonePicker } from '../../components/organisms/Picker/ZonePicker';
import { HouseholdPriceCard } from '../../components/organisms/Prices/HouseholdPriceCard';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { spacing } from '../../components/theme/metrics';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { useScreenStatus } from '../../hooks/Query/useScreenStatus';
import { useZone } from '../../hooks/Prices/useZone';
import { getNoPriceMessage } from '../../messages';
import { CheapestTimeCard } from '../../components/organisms/Prices/CheapestTimeCard';
import { DayAheadCard } from '../../components/organisms/Prices/DayAheadCard';
import { OwnPriceRow } from '../../components/organisms/Prices/OwnPriceRow';
import { PriceHistoryCard } from '../../components/organisms/Prices/PriceHistoryCard';
import { TariffRows } from '../../components/organisms/Prices/TariffRows';
import { useQuery } from '../../hooks/Query/useQuery';
import { useFormatter } from '../../hooks/App/useFormatter';

const COUNTRY_CODES = COUNTRIES.filter((country) => country.biddingZone !== null).map(
  ({ code }) => code,
);

function listRangeOptions(): ChoiceOption<PriceRange>[] {
  return [
    { value: 'current', title: t`Today`, label: t`Today and tomorrow` },
    ...listHistoryRangeOptions(),
  ];
}

export function PricesScreen(): ReactElement {
  const [countryCode] = useBrowsedArea();
  const [range, setRange] = useState<PriceRange>('current');
  const country = getCountry(countryCode);
  const { zone } = useZone(country);
  const formatter = useFormatter();
  const context = useMemo(() => zone && { country, zone, formatter }, [country, zone, formatter]);
  const { isWithheld } = useQuery(createPriceQuery(country.code, zone, 'current'));
  const hasExchangePrice = context !== null && !isWithheld;
  // Offline, an uncached zone hides the cards, so its picker joins the controls that stay visible.
  const { isOffline } = useScreenStatus();

  return (
    <ScreenFrame
      title={t`Prices`}
      controls={
        <View style={styles.controls}>
          <AreaRangeControls
            areaCodes={COUNTRY_CODES}
            rangeOptions={listRangeOptions()}
            range={range}
            onRangeChange={setRange}
          />
          {isOffline && <ZonePicker country={country} />}
        </View>
      }
    >
      <ScreenCardList>
        {!isOffline && country.zones.length > 1 && <ZonePicker country={country} />}
        {!context && (
          <EmptyState
            icon="pricetag-outline"
            title={t`No exchange price`}
            detail={getNoPriceMessage(country)}
          />
        )}
        {context &&
          (range === 'current' ? (
            <DayAheadCard context={context} />
          ) : (
            <PriceHistoryCard range={range} context={context} />
          ))}
        {hasExchangePrice && <CheapestTimeCard context={context} />}
        {hasExchangePrice && (
          <TariffRows country={country}>
            <OwnPriceRow context={context} />
          </TariffRows>
        )}
        {country.isEU && !isWithheld && <HouseholdPriceCard country={country} />}
      </ScreenCardList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
