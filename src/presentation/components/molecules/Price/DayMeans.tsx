import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MISSING } from '../../../../domain/format/numbers';
import { formatPriceWithUnit, type PriceUnit } from '../../../../domain/format/prices';
import { joinParts } from '../../../../domain/format/text';
import type { DayMeanPrice } from '../../../../domain/rules/priceSeries';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  means: readonly [today: DayMeanPrice, tomorrow: DayMeanPrice];
  unit: PriceUnit;
}

export function DayMeans({ means: [today, tomorrow], unit }: Props): ReactElement {
  const rows = [
    { label: 'Average today', price: today.price, missingText: MISSING },
    {
      label: tomorrow.price ? 'Average tomorrow' : 'Tomorrow',
      price: tomorrow.price,
      missingText: 'not published yet',
    },
  ];

  return (
    <View style={styles.means}>
      {rows.map(({ label, price, missingText }) => (
        <View key={label} accessible testID={`stat-${label}`} style={layout.spreadRow}>
          <AppText variant="label" color={palette.textSoft}>
            {joinParts(label, price?.isPartial && 'partial')}
          </AppText>
          <AppText variant={price ? 'labelStrong' : 'label'}>
            {price ? formatPriceWithUnit(price.eurPerMWh, unit) : missingText}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  means: {
    gap: 6,
    paddingTop: 10,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
