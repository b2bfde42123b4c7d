import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatPrice,
  formatPriceWithUnit,
  PRICE_UNIT_LABELS,
} from '../../../../domain/format/prices';
import { getOtherPriceUnit, type PriceUnit } from '../../../../domain/prices/priceUnit';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';

interface Props {
  eurPerMWh: number | null;
  firstUnit: PriceUnit;
}

export function PriceInBothUnits({ eurPerMWh, firstUnit }: Props): ReactElement {
  return (
    <View style={layout.shrink}>
      <Quantity
        variant="hero"
        value={formatPrice(eurPerMWh, firstUnit)}
        unit={PRICE_UNIT_LABELS[firstUnit]}
      />
      {eurPerMWh !== null && (
        <AppText variant="bodyStrong" color={palette.textSoft}>
          {formatPriceWithUnit(eurPerMWh, getOtherPriceUnit(firstUnit))}
        </AppText>
      )}
    </View>
  );
}
