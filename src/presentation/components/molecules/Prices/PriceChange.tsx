import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MISSING } from '../../../i18n/numberFormatter';
import { convertPrice, PRICE_DECIMALS } from '../../../../domain/prices/priceUnit';
import { AppText } from '../../atoms/Common/AppText';
import { Tag } from '../../atoms/Common/Tag';
import { spacing } from '../../theme/metrics';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  changeEurPerMWh: number | null;
}

/** The least window width, in text-scaled points, with room beside a price in cents. */
const MIN_WIDTH_BESIDE_PRICE = 360;

/** The difference from the same hour yesterday. */
export function PriceChange({ changeEurPerMWh }: Props): ReactElement {
  const { priceUnit, formatChange, getShortPriceUnitLabel } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isBesidePrice = priceUnit === 'ct' && width / fontScale >= MIN_WIDTH_BESIDE_PRICE;
  const change = convertPrice(changeEurPerMWh, priceUnit);
  const text =
    change === null
      ? MISSING
      : `${formatChange(change, PRICE_DECIMALS)} ${getShortPriceUnitLabel()}`;
  return (
    <View accessible style={[styles.change, !isBesidePrice && styles.ownLine]}>
      <Tag text={text} />
      <AppText variant="footnote">
        {t({ message: 'vs yesterday', comment: 'Under a change in price. Keep it short' })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'center', rowGap: spacing.xs, columnGap: spacing.sm },
  ownLine: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', marginTop: spacing.sm },
});
