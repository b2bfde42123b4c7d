import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeviceTime } from '../../../../domain/time/DeviceTime';
import { getMeanPrice, splitSpan, type PriceInterval } from '../../../../domain/prices/prices';
import { HOUR_MS } from '../../../../domain/time/durations';
import { getMarketDate, getMarketDaySpan } from '../../../../domain/time/marketTime';
import { palette } from '../../theme/palette';
import { getRelativeDay } from '../../../../domain/time/relativeDay';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  intervals: readonly PriceInterval[];
  time: DeviceTime;
}

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 2;

/** The shape of today's prices. It is drawn with views, so that start-up loads no chart library. */
export function HourlyPriceBars({ intervals, time }: Props): ReactElement | null {
  const formatter = useFormatter();
  const { nowMs } = time;
  const today = getMarketDate(nowMs);
  const hours = splitSpan(getMarketDaySpan(today), HOUR_MS).map((hour) => ({
    ...hour,
    eurPerMWh: getMeanPrice(intervals, hour)?.eurPerMWh ?? null,
  }));
  const prices = hours.flatMap((hour) => hour.eurPerMWh ?? []);
  if (prices.length === 0) return null;

  const lowest = Math.min(...prices);
  const highest = Math.max(...prices);
  const top = Math.max(highest, 0);
  const pixelsPerEur = CHART_HEIGHT / (top - Math.min(lowest, 0) || 1);
  const lowestPrice = formatter.formatPrice(lowest);
  const highestPrice = formatter.formatPriceWithUnit(highest);
  const day = formatter.formatDate(today, 'weekdayDay');
  const summary =
    getRelativeDay(today, time) === 'today'
      ? t`Today's hourly prices run from ${lowestPrice} to ${highestPrice}.`
      : t`Hourly prices on ${day} run from ${lowestPrice} to ${highestPrice}.`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {hours.map(({ startMs, endMs, eurPerMWh }) => (
        <View
          key={startMs}
          style={[
            styles.bar,
            endMs <= nowMs && styles.pastBar,
            startMs <= nowMs && nowMs < endMs && styles.currentBar,
            eurPerMWh !== null && {
              height: Math.max(Math.abs(eurPerMWh) * pixelsPerEur, MIN_BAR_HEIGHT),
              marginTop: (top - Math.max(eurPerMWh, 0)) * pixelsPerEur,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start', gap: 3, height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: 4, backgroundColor: palette.selected, opacity: 0.75 },
  pastBar: { opacity: 0.3 },
  currentBar: { backgroundColor: palette.highlight, opacity: 1 },
});
