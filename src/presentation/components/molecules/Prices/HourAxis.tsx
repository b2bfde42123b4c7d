import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getWallClock } from '../../../../domain/planning/timeOfDay';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';

interface Props {
  hours: readonly TimeSpan[];
  nowIndex: number;
}

const LABEL_STEP_HOURS = 6;

/** The share of the axis that one label takes on the narrowest phone, at the default text size. */
const LABEL_WIDTH_FRACTION = 0.16;

/** "Now" and every sixth hour, each centred under its bar. A label without room is left out. */
export function HourAxis({ hours, nowIndex }: Props): ReactElement {
  const { timeZone, formatInstant } = useFormatter();
  const width = LABEL_WIDTH_FRACTION * useWindowDimensions().fontScale;
  const getLeft = (index: number): number => (index + 0.5) / hours.length - width / 2;

  const labels = [{ text: t`Now`, left: Math.max(getLeft(nowIndex), 0) }];
  for (const [index, { startMs }] of hours.entries()) {
    const left = getLeft(index);
    const hasRoom = left >= labels.at(-1)!.left + width && left + width <= 1;
    if (hasRoom && getWallClock(startMs, timeZone).getUTCHours() % LABEL_STEP_HOURS === 0) {
      labels.push({ text: formatInstant(startMs), left });
    }
  }

  return (
    <View style={styles.axis}>
      {labels.map(({ text, left }, index) => {
        const margin = index === 0 ? left : left - labels[index - 1]!.left - width;
        return (
          <AppText
            key={text}
            variant="footnote"
            style={[
              layout.centeredText,
              { minWidth: `${100 * width}%`, marginLeft: `${100 * margin}%` },
            ]}
          >
            {text}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
});
