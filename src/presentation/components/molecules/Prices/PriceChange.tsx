import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatChange } from '../../../../domain/format/numbers';
import { MISSING } from '../../../i18n/numberFormatter';
import { PRICE_UNIT_SHORT_LABELS } from '../../../../domain/format/prices';
import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../../../../domain/prices/priceUnit';
import { AppText } from '../../atoms/Common/AppText';
import { Tag } from '../../atoms/Common/Tag';
import { spacing } from '../../theme/metrics';

interface Props {
  changeEurPerMWh: number | null;
  unit: PriceUnit;
}

/** The least window width, in text-scaled points, with room beside a price in cents. */
const MIN_WIDTH_BESIDE_PRICE = 360;

/** The difference from the same hour yesterday. */
export function PriceChange({ changeEurPerMWh, unit }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isBesidePrice = unit === 'ct' && width / fontScale >= MIN_WIDTH_BESIDE_PRICE;
  const change = convertPrice(changeEurPerMWh, unit);
  const text =
    change === null
      ? MISSING
      : `${formatChange(change, PRICE_DECIMALS)} ${PRICE_UNIT_SHORT_LABELS[unit]}`;
  return (
    <View accessible style={[styles.change, !isBesidePrice && styles.ownLine]}>
      <Tag text={text} />
      <AppText variant="footnote">vs yesterday</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'center', rowGap: spacing.xs, columnGap: spacing.sm },
  ownLine: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', marginTop: spacing.sm },
});
