import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hasFuelPrices } from '../../../../domain/places/areas';
import type { Country } from '../../../../domain/places/Country';
import { useOpenScreen } from '../../../hooks/Navigation/useOpenScreen';
import { CARD_GAP } from '../../theme/metrics';
import { FuelCard } from './FuelCard';
import { GasStorageCard } from './GasStorageCard';
import { GasSupplyCard } from './GasSupplyCard';
import { GenerationMixCard } from './GenerationMixCard';
import { OmittedCardsNote } from './OmittedCardsNote';
import { PriceCard } from './PriceCard';
import { RenewableShareCard } from './RenewableShareCard';

/** The mean width of a character of a card's title. */
const TITLE_CHARACTER_WIDTH = 9.2;
/** The room that the figures of a half card need. */
const MIN_HALF_CARD_TEXT_WIDTH = 92;
/** A card's padding, border and chevron. */
const HALF_CARD_INSETS = { compact: 44, regular: 60 };
const NARROW_SCREEN_WIDTH = 360;

/** The two small cards stack when this, at the user's text size, does not fit in half a row. */
function estimateHalfCardTextWidth(): number {
  const titleWords = [t`Renewables`, t`Gas supply`].flatMap((title) => title.split(' '));
  return Math.max(
    MIN_HALF_CARD_TEXT_WIDTH,
    ...titleWords.map((word) => word.length * TITLE_CHARACTER_WIDTH),
  );
}

/** A country's cards, as items for the `ScreenCardList` of the Dashboard or Country Detail. */
export function useSummaryCards(
  country: Country,
  afterStorage: ReactElement | false = false,
): ReactElement[] {
  const openScreen = useOpenScreen();
  const { fontScale, width } = useWindowDimensions();
  const isPaired = country.hasGeneration && country.hasStorage;
  const isCompact = isPaired && width < NARROW_SCREEN_WIDTH && fontScale <= 1;
  const insets = isCompact ? HALF_CARD_INSETS.compact : HALF_CARD_INSETS.regular;
  const halfCardProps = {
    isCompact,
    style: [styles.halfCard, { flexBasis: insets + estimateHalfCardTextWidth() * fontScale }],
  };
  const { code, hasGeneration, hasStorage } = country;
  const hasFuel = hasFuelPrices(code);
  const hasAllCards = hasGeneration && hasStorage && hasFuel;
  const cards = [
    <PriceCard key="price" country={country} onOpen={() => openScreen('Prices', code)} />,
    (hasGeneration || hasStorage) && (
      <View key="pair" style={styles.pair}>
        {hasGeneration && (
          <RenewableShareCard
            country={country}
            {...halfCardProps}
            onOpen={() => openScreen('Power', code)}
          />
        )}
        {hasStorage && (
          <GasSupplyCard area={code} {...halfCardProps} onOpen={() => openScreen('Gas', code)} />
        )}
      </View>
    ),
    <GasStorageCard key="storage" country={country} onOpen={() => openScreen('Gas', code)} />,
    afterStorage,
    hasGeneration && (
      <GenerationMixCard key="mix" country={country} onOpen={() => openScreen('Power', code)} />
    ),
    hasFuel && <FuelCard key="fuel" area={code} onOpen={() => openScreen('Fuel', code)} />,
    !hasAllCards && <OmittedCardsNote key="omitted" country={country} />,
  ];
  return cards.filter((card) => card !== false);
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  halfCard: { flexGrow: 1, flexShrink: 1 },
});
