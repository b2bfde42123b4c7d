import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PriceRange } from '../../../application/queries/prices';
import { COUNTRIES, getCountry } from '../../../domain/places/countries';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import { HISTORY_RANGE_OPTIONS } from '../../components/organisms/Chart/rangeOptions';
import { ZonePicker } from '../../components/organisms/Picker/ZonePicker';
import { HouseholdPriceCard } from '../../components/organisms/Prices/HouseholdPriceCard';
import { ZonePriceCards } from '../../components/organisms/Prices/ZonePriceCards';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { spacing } from '../../components/theme/metrics';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { useScreenStatus } from '../../hooks/Query/useScreenStatus';
import { useZone } from '../../hooks/Prices/useZone';
import { getNoPriceMessage } from '../../messages';

const COUNTRY_CODES = COUNTRIES.filter((country) => country.biddingZone !== null).map(
  ({ code }) => code,
);

const RANGE_OPTIONS: readonly ChoiceOption<PriceRange>[] = [
  { value: 'current', title: 'Today', label: 'Today and tomorrow' },
  ...HISTORY_RANGE_OPTIONS,
];

export function PricesScreen(): ReactElement {
  const [countryCode] = useBrowsedArea();
  const [range, setRange] = useState<PriceRange>('current');
  const country = getCountry(countryCode);
  const { zone } = useZone(country);
  // Offline, an uncached zone hides the cards, so its picker joins the controls that stay visible.
  const { isOffline } = useScreenStatus();

  return (
    <ScreenFrame
      title="Prices"
      controls={
        <View style={styles.controls}>
          <AreaRangeControls
            areaCodes={COUNTRY_CODES}
            rangeOptions={RANGE_OPTIONS}
            range={range}
            onRangeChange={setRange}
          />
          {isOffline && <ZonePicker country={country} />}
        </View>
      }
    >
      <ScreenCardList>
        {!isOffline && <ZonePicker country={country} />}
        {zone ? (
          <ZonePriceCards country={country} zone={zone} range={range} />
        ) : (
          <>
            <EmptyState
              icon="pricetag-outline"
              title="No exchange price"
              detail={getNoPriceMessage(country)}
            />
            <HouseholdPriceCard country={country} />
          </>
        )}
      </ScreenCardList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
