import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Country } from '../../../../domain/entities/Country';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { CARD_GAP } from '../../theme/metrics';
import { FuelCard } from './FuelCard';
import { GasStorageCard } from './GasStorageCard';
import { GasSupplyCard } from './GasSupplyCard';
import { GenerationMixCard } from './GenerationMixCard';
import { PriceCard } from './PriceCard';
import { RenewableShareCard } from './RenewableShareCard';

interface Props {
  country: Country;
}

/** The two small cards stack when each cannot have this width at the user's text size. */
const MIN_HALF_CARD_WIDTH = 136;
const NARROW_SCREEN_WIDTH = 360;

/** A country's six cards, as on the Dashboard and in Country Detail. */
export function SummaryCards({ country }: Props): ReactElement {
  const openScreen = useOpenScreen();
  const { fontScale, width } = useWindowDimensions();
  const halfCardProps = {
    isCompact: width < NARROW_SCREEN_WIDTH && fontScale <= 1,
    style: [styles.halfCard, { flexBasis: MIN_HALF_CARD_WIDTH * fontScale }],
  };
  const { code } = country;
  return (
    <>
      <PriceCard country={country} onOpen={() => openScreen('Prices', code)} />
      <View style={styles.pair}>
        <RenewableShareCard
          country={country}
          {...halfCardProps}
          onOpen={() => openScreen('Power', code)}
        />
        <GasSupplyCard area={code} {...halfCardProps} onOpen={() => openScreen('Gas', code)} />
      </View>
      <GasStorageCard country={country} onOpen={() => openScreen('Gas', code)} />
      <GenerationMixCard country={country} onOpen={() => openScreen('Power', code)} />
      <FuelCard area={code} onOpen={() => openScreen('Fuel', code)} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  halfCard: { flexGrow: 1, flexShrink: 1 },
});
