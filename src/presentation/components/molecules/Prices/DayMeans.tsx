import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../i18n/joinParts';
import type { DayMeanPrice } from '../../../../domain/prices/priceSeries';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { formatPartialPriceNote } from '../../../presenters/Prices/priceFigures';
import type { DeviceTime } from '../../../../domain/time/DeviceTime';
import { getMarketDate } from '../../../../domain/time/marketTime';
import { getRelativeDay } from '../../../../domain/time/relativeDay';
import type { Formatter } from '../../../i18n/Formatter';

interface Props {
  means: readonly DayMeanPrice[];
  time: DeviceTime;
  formatter: Formatter;
}

function formatLabels(
  { date, price }: DayMeanPrice,
  time: DeviceTime,
  formatter: Formatter,
): { title: string; value: string } {
  const relativeDay = getRelativeDay(date, time);
  const day = formatter.formatDate(date, 'weekdayDay');
  if (price === null && date > getMarketDate(time.nowMs)) {
    return {
      title: relativeDay === 'tomorrow' ? t`Tomorrow` : day,
      value: t({ message: 'not published yet', comment: 'Said of the prices for a day' }),
    };
  }

  const relativeTitles = {
    yesterday: t`Average yesterday`,
    today: t`Average today`,
    tomorrow: t`Average tomorrow`,
  };
  const title = relativeDay ? relativeTitles[relativeDay] : t`Average on ${day}`;
  return {
    title: joinParts(title, formatPartialPriceNote(price, formatter)),
    value: formatter.formatPriceWithUnit(price?.eurPerMWh ?? null),
  };
}

export function DayMeans({ means, time, formatter }: Props): ReactElement {
  return (
    <View style={styles.means}>
      {means.map((mean) => {
        const { title, value } = formatLabels(mean, time, formatter);
        return (
          <View
            key={mean.date}
            accessible
            testID={`mean-${getRelativeDay(mean.date, time) ?? mean.date}`}
            style={layout.spreadRow}
          >
            <AppText variant="label" color={palette.textSoft} style={layout.shrink}>
              {title}
            </AppText>
            <AppText variant={mean.price ? 'labelStrong' : 'label'}>{value}</AppText>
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
