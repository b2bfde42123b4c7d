import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { findGreenestHours } from '../../../../domain/planning/greenestHours';
import type { ValueSpan } from '../../../../domain/planning/runSearch';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import {
  describeGreenestHours,
  formatForecastLabel,
  getGreenestHoursTitle,
} from '../../../presenters/Generation/greenestHoursFigures';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExplainedContent } from '../Sheet/ExplainedContent';

interface Props {
  countryCode: string;
  /** From `useForecast`. */
  intervals: readonly ValueSpan[];
  sourceIds: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/** Empty until there is a usable forecast, so that it neither delays nor fails its card. */
export function GreenestHoursLine({
  countryCode,
  intervals,
  sourceIds,
  style,
}: Props): ReactElement | null {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const hours = useMemo(() => findGreenestHours(intervals, nowMs), [intervals, nowMs]);
  if (!hours) return null;
  const title = getGreenestHoursTitle();
  const day = formatter.formatRelativeDay(hours.startMs, nowMs);
  const span = formatter.formatSpan(hours);
  const forecastLabel = formatForecastLabel(hours, formatter);

  return (
    <ExplainedContent
      subject={title}
      text={joinParts(day, span, forecastLabel)}
      sourceIds={sourceIds}
      getFigure={() => describeGreenestHours(hours, intervals, countryCode, formatter)}
      style={style}
      header={
        <>
          <AppText variant="label" color={palette.textSoft}>
            {title}
          </AppText>
          <View style={styles.time}>
            <AppText variant="labelStrong" color={palette.favourable}>
              {day}
            </AppText>
            <AppText variant="labelStrong" color={palette.favourable} style={layout.shrink}>
              {span}
            </AppText>
          </View>
          <AppText variant="footnote">{forecastLabel}</AppText>
        </>
      }
    >
      <AppText variant="footnote">{formatSourceNames(sourceIds)}</AppText>
    </ExplainedContent>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
