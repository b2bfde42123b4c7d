import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { findGreenestHours } from '../../../../domain/planning/greenestHours';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useForecast } from '../../../hooks/Planning/useForecast';
import { joinParts } from '../../../i18n/joinParts';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import {
  describeGreenestHours,
  formatForecastEndNote,
  getGreenestHoursTitle,
} from '../../../presenters/Generation/greenestHoursFigures';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExplainedContent } from '../Sheet/ExplainedContent';

interface Props {
  countryCode: string;
  style?: StyleProp<ViewStyle>;
}

/** Empty until there is a usable forecast, so that it neither delays nor fails its card. */
export function GreenestHoursLine({ countryCode, style }: Props): ReactElement | null {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { forecast, intervals } = useForecast(countryCode);
  const hours = useMemo(() => findGreenestHours(intervals, nowMs), [intervals, nowMs]);
  if (!hours) return null;
  const title = getGreenestHoursTitle();
  const day = formatter.formatRelativeDay(hours.startMs, nowMs);
  const span = formatter.formatSpan(hours);
  const endNote = formatForecastEndNote(hours, formatter);

  return (
    <ExplainedContent
      subject={title}
      text={joinParts(day, span, endNote)}
      sourceIds={forecast.sourceIds}
      getFigure={() => describeGreenestHours(hours, intervals, countryCode, formatter)}
      style={style}
    >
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
      <AppText variant="footnote">
        {[endNote, formatSourceNames(forecast.sourceIds)].filter(Boolean).join(' ')}
      </AppText>
    </ExplainedContent>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
