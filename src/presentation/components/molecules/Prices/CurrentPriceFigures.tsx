import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PriceLevel } from '../../../../domain/planning/priceLevel';
import type { CurrentPrice } from '../../../../domain/prices/prices';
import type { Formatter } from '../../../i18n/Formatter';
import { MISSING } from '../../../i18n/numberFormatter';
import { listSecondaryUnits } from '../../../presenters/Prices/priceFigures';
import { getPriceLevelLabel } from '../../../presenters/Prices/priceSummary';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { Tag } from '../../atoms/Common/Tag';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  current: CurrentPrice;
  level: PriceLevel | null;
  formatter: Formatter;
}

const LEVEL_COLORS: Record<PriceLevel, string> = {
  cheap: palette.favourable,
  normal: palette.textSoft,
  steady: palette.textSoft,
  expensive: palette.amber,
};

/** In a narrower window the level would wrap to a line between the price and its other units. */
const MIN_WIDTH_FOR_LEVEL_BESIDE_PRICE = 360;

function formatPriceChange(changeEurPerMWh: number | null, formatter: Formatter): string {
  if (changeEurPerMWh === null) return MISSING;
  const { convert, decimals, moneySymbol } = formatter.priceScale;
  return `${formatter.formatChange(convert(changeEurPerMWh), decimals)} ${moneySymbol}`;
}

/** The running hour's price in every unit, its level, and its change against yesterday. */
export function CurrentPriceFigures({ current, level, formatter }: Props): ReactElement {
  const eurPerMWh = current.price?.eurPerMWh ?? null;
  const { width, fontScale } = useWindowDimensions();
  const isLevelBesidePrice = width / fontScale >= MIN_WIDTH_FOR_LEVEL_BESIDE_PRICE;
  const levelTag = level && <Tag text={getPriceLevelLabel(level)} color={LEVEL_COLORS[level]} />;
  return (
    <View style={styles.figures}>
      <View style={layout.spreadRow}>
        <View style={layout.shrink}>
          <Quantity
            variant="hero"
            value={formatter.formatPrice(eurPerMWh)}
            unit={formatter.getPriceUnitLabel()}
          />
        </View>
        {isLevelBesidePrice && levelTag}
      </View>
      {eurPerMWh !== null && (
        <View style={[layout.spreadRow, styles.details]}>
          <View style={layout.shrink}>
            {listSecondaryUnits(formatter).map((unit) => (
              <AppText key={unit} variant="bodyStrong" color={palette.textSoft}>
                {formatter.formatPriceWithUnit(eurPerMWh, unit)}
              </AppText>
            ))}
          </View>
          {!isLevelBesidePrice && levelTag}
          <View accessible style={styles.change}>
            <AppText variant="labelStrong">
              {formatPriceChange(current.changeEurPerMWh, formatter)}
            </AppText>
            <AppText variant="label" color={palette.textSoft}>
              {t({ message: 'vs yesterday', comment: 'After a change in price. Keep it short' })}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 2 },
  details: { alignItems: 'baseline', rowGap: 2 },
  change: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.xs },
});
