import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAmount, formatSignedAmount } from '../../../../domain/format/amounts';
import type { FlowBalance } from '../../../../domain/flows/flowBalance';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { layout } from '../../theme/layout';
import { mapPalette } from '../../theme/mapPalette';
import { palette } from '../../theme/palette';

interface Props {
  balance: FlowBalance;
}

/** In a narrower window the unit joins the caption, which keeps the three totals on one line. */
const MIN_WIDTH_FOR_UNITS = 370;

export function BalanceTotals({ balance }: Props): ReactElement {
  const { unit } = balance.day;
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_UNITS;
  const totals = [
    { name: 'Imports', value: formatAmount(balance.imports), color: mapPalette.imports },
    { name: 'Exports', value: formatAmount(balance.exports), color: mapPalette.exports },
    { name: 'Net', value: formatSignedAmount(balance.net), color: palette.textStrong },
  ];
  return (
    <View style={layout.spreadRow}>
      {totals.map(({ name, value, color }) => (
        <View key={name} accessible testID={`total-${name}`}>
          <AppText variant="footnote">{isNarrow ? `${name}, ${unit}` : name}</AppText>
          {isNarrow ? (
            <AppText variant="heading" color={color}>
              {value}
            </AppText>
          ) : (
            <Quantity variant="heading" value={value} unit={unit} color={color} />
          )}
        </View>
      ))}
    </View>
  );
}
