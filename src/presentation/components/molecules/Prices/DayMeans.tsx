import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayPhrase } from '../../../../domain/format/periods';
import { formatPriceWithUnit } from '../../../../domain/format/prices';
import { type PriceUnit } from '../../../../domain/prices/priceUnit';
import { capitalize } from '../../../../domain/format/text';
import { joinParts } from '../../../i18n/joinParts';
import type { DayMeanPrice } from '../../../../domain/prices/priceSeries';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  means: readonly DayMeanPrice[];
  today: string;
  unit: PriceUnit;
}

export function DayMeans({ means, today, unit }: Props): ReactElement {
  return (
    <View style={styles.means}>
      {means.map(({ date, price }) => {
        const dayName = formatDayPhrase(date, today);
        const isUnpublished = price === null && date > today;
        return (
          <View key={date} accessible testID={`mean-${dayName}`} style={layout.spreadRow}>
            <AppText variant="label" color={palette.textSoft}>
              {isUnpublished
                ? capitalize(dayName)
                : joinParts(`Average ${dayName}`, price?.isPartial && 'partial')}
            </AppText>
            <AppText variant={price ? 'labelStrong' : 'label'}>
              {isUnpublished
                ? 'not published yet'
                : formatPriceWithUnit(price?.eurPerMWh ?? null, unit)}
            </AppText>
          </View>
        );
      })}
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
