import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hasFuelPrices } from '../../../../domain/places/areas';
import type { Country } from '../../../../domain/places/Country';
import { useOpenScreen } from '../../../hooks/Navigation/useOpenScreen';
import { CARD_GAP, spacing } from '../../theme/metrics';
import { estimateMinContentWidth } from '../../theme/textWidth';
import { textStyles } from '../../theme/typography';
import { FuelCard } from './FuelCard';
import { GasStorageCard } from './GasStorageCard';
import { GasSupplyCard } from './GasSupplyCard';
import { GenerationMixCard } from './GenerationMixCard';
import { OmittedCardsNote } from './OmittedCardsNote';
import { PriceCard } from './PriceCard';
import { RenewableShareCard } from './RenewableShareCard';

/** The room that the figures of a half card need. */
const MIN_HALF_CARD_TEXT_WIDTH = 92;
/** A card's padding, border and chevron. */
const HALF_CARD_INSETS = { compact: 44, regular: 60 };
/** A tag's icon is as wide as the chevron, which the insets count. */
const TAG_PADDING = 20;
const NARROW_SCREEN_WIDTH = 360;

/** The two small cards stack when this, at the user's text size, does not fit in half a row. */
function estimateHalfCardTextWidth(): number {
  const titleWidth = estimateMinContentWidth([t`Renewables`, t`Gas supply`], textStyles.overline);
  const tagWidth = estimateMinContentWidth([t`Delayed`], textStyles.labelStrong) + TAG_PADDING;
  return Math.max(MIN_HALF_CARD_TEXT_WIDTH, titleWidth, tagWidth);
}

/** A country's cards, as items for the `ScreenCardList` of the Dashboard or Country Detail. */
export function useSummaryCards(
  country: Country,
  afterStorage: ReactElement | false = false,
): ReactElement[] {
  const openScreen = useOpenScreen();
  const { fontScale, width } = useWindowDimensions();
  const isPaired = country.hasGeneration && country.hasStorage;
  const textWidth = estimateHalfCardTextWidth() * fontScale;
  const halfRowWidth = (width - 2 * spacing.lg - CARD_GAP) / 2;
  // Cards that stack have room for the regular padding.
  const isCompact =
    isPaired && width < NARROW_SCREEN_WIDTH && HALF_CARD_INSETS.compact + textWidth <= halfRowWidth;
  const insets = isCompact ? HALF_CARD_INSETS.compact : HALF_CARD_INSETS.regular;
  const halfCardProps = {
    isCompact,
    style: [styles.halfCard, { flexBasis: insets + textWidth }],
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
