import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAmount, formatSignedAmount } from '../../../../domain/format/amounts';
import type { FlowBalance } from '../../../../domain/rules/flowBalance';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { layout } from '../../theme/layout';
import { mapPalette } from '../../theme/mapPalette';
import { palette } from '../../theme/palette';

interface Props {
  balance: FlowBalance;
}

export function BalanceTotals({ balance }: Props): ReactElement {
  const totals = [
    { name: 'Imports', value: formatAmount(balance.imports), color: mapPalette.imports },
    { name: 'Exports', value: formatAmount(balance.exports), color: mapPalette.exports },
    { name: 'Net', value: formatSignedAmount(balance.net), color: palette.textStrong },
  ];
  return (
    <View style={layout.spreadRow}>
      {totals.map(({ name, value, color }) => (
        <View key={name} accessible testID={`total-${name}`}>
          <AppText variant="footnote">{name}</AppText>
          <Quantity variant="heading" value={value} unit={balance.day.unit} color={color} />
        </View>
      ))}
    </View>
  );
}
