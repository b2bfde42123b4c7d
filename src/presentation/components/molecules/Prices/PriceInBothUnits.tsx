import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getOtherPriceUnit } from '../../../../domain/prices/priceUnit';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  eurPerMWh: number | null;
}

export function PriceInBothUnits({ eurPerMWh }: Props): ReactElement {
  const { priceUnit, formatPrice, formatPriceWithUnit, getPriceUnitLabel } = useFormatter();
  return (
    <View style={layout.shrink}>
      <Quantity variant="hero" value={formatPrice(eurPerMWh)} unit={getPriceUnitLabel()} />
      {eurPerMWh !== null && (
        <AppText variant="bodyStrong" color={palette.textSoft}>
          {formatPriceWithUnit(eurPerMWh, getOtherPriceUnit(priceUnit))}
        </AppText>
      )}
    </View>
  );
}
