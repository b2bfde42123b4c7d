import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { FlowBalance } from '../../../../domain/flows/flowBalance';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { layout } from '../../theme/layout';
import { mapPalette } from '../../theme/mapPalette';
import { palette } from '../../theme/palette';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  balance: FlowBalance;
}

/** In a narrower window the unit joins the caption, which keeps the three totals on one line. */
const MIN_WIDTH_FOR_UNITS = 370;

export function BalanceTotals({ balance }: Props): ReactElement {
  const { formatAmount, formatSignedAmount } = useFormatter();
  const { unit } = balance.day;
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_UNITS;
  const totals = [
    {
      id: 'imports',
      name: t`Imports`,
      value: formatAmount(balance.imports),
      color: mapPalette.imports,
    },
    {
      id: 'exports',
      name: t`Exports`,
      value: formatAmount(balance.exports),
      color: mapPalette.exports,
    },
    { id: 'net', name: t`Net`, value: formatSignedAmount(balance.net), color: palette.textStrong },
  ];
  return (
    <View style={layout.spreadRow}>
      {totals.map(({ id, name, value, color }) => (
        <View key={id} accessible testID={`total-${id}`}>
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
