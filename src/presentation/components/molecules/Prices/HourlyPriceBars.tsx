import { t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getMeanPrice, splitSpan, type PriceInterval } from '../../../../domain/prices/prices';
import { HOUR_MS } from '../../../../domain/time/durations';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import type { Formatter } from '../../../i18n/Formatter';
import { spacing } from '../../theme/metrics';
import { chartColors, palette } from '../../theme/palette';
import { HourAxis } from './HourAxis';

interface Props {
  intervals: readonly PriceInterval[];
  runningHour: TimeSpan;
  /** The planned run. */
  run?: TimeSpan;
  formatter: Formatter;
}

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 2;
const PAST_HOUR_COUNT = 2;
const MIN_HOUR_COUNT = 12;
const MAX_HOUR_COUNT = 24;

function getBarStyle(hour: TimeSpan, { runningHour, run }: Props): ViewStyle | undefined {
  if (hour.startMs < runningHour.startMs) return styles.pastBar;
  if (hour.startMs === runningHour.startMs) return styles.currentBar;
  return run && hour.startMs < run.endMs && hour.endMs > run.startMs
    ? styles.plannedBar
    : undefined;
}

/** The prices from just before now. It is drawn with views, so that start-up loads no chart library. */
export function HourlyPriceBars(props: Props): ReactElement | null {
  const { intervals, runningHour, formatter } = props;
  const startMs = runningHour.startMs - PAST_HOUR_COUNT * HOUR_MS;
  const pricedHourCount = Math.ceil(((intervals.at(-1)?.endMs ?? startMs) - startMs) / HOUR_MS);
  const endMs = startMs + clamp(pricedHourCount, MIN_HOUR_COUNT, MAX_HOUR_COUNT) * HOUR_MS;
  const hours = splitSpan({ startMs, endMs }, HOUR_MS).map((hour) => ({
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
  const lastPricedHour = hours.findLast((hour) => hour.eurPerMWh !== null)!;
  const time = formatter.formatInstant(lastPricedHour.endMs, 'weekdayTime');

  return (
    <View
      accessible
      role="img"
      aria-label={t`Hourly prices until ${time} run from ${lowestPrice} to ${highestPrice}.`}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {hours.map((hour) => (
          <View
            key={hour.startMs}
            style={[
              styles.bar,
              getBarStyle(hour, props),
              hour.eurPerMWh !== null && {
                height: Math.max(Math.abs(hour.eurPerMWh) * pixelsPerEur, MIN_BAR_HEIGHT),
                marginTop: (top - Math.max(hour.eurPerMWh, 0)) * pixelsPerEur,
              },
            ]}
          />
        ))}
      </View>
      <HourAxis hours={hours} nowIndex={PAST_HOUR_COUNT} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-start', gap: 3, height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: 4, backgroundColor: chartColors.bar },
  pastBar: { backgroundColor: chartColors.pastBar },
  currentBar: { backgroundColor: palette.highlight },
  plannedBar: { backgroundColor: palette.favourable },
});
