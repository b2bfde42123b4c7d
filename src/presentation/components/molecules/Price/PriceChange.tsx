import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatChange, MISSING } from '../../../../domain/format/numbers';
import {
  convertPrice,
  PRICE_DECIMALS,
  PRICE_UNIT_SHORT_LABELS,
  type PriceUnit,
} from '../../../../domain/format/prices';
import { AppText } from '../../atoms/Common/AppText';
import { Tag } from '../../atoms/Common/Tag';
import { spacing } from '../../theme/metrics';

interface Props {
  changeEurPerMWh: number | null;
  unit: PriceUnit;
}

/** The difference from the same hour yesterday. */
export function PriceChange({ changeEurPerMWh, unit }: Props): ReactElement {
  const change = convertPrice(changeEurPerMWh, unit);
  const text =
    change === null
      ? MISSING
      : `${formatChange(change, PRICE_DECIMALS)} ${PRICE_UNIT_SHORT_LABELS[unit]}`;
  return (
    <View accessible style={styles.change}>
      <Tag text={text} />
      <AppText variant="footnote">vs yesterday</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'flex-end', gap: spacing.xs },
});
