import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STORAGE_TARGETS } from '../../../../domain/gas/gasFill';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { palette } from '../../theme/palette';
import { AppText } from '../Common/AppText';
import { MeterBar } from '../Common/MeterBar';

interface Props {
  fullPct: number | null;
  hasMarkerLabels?: boolean;
}

const MARKER_LABEL_WIDTH = 32;
/** Moves the two labels apart, since they would touch on a narrow phone. */
const LABEL_OFFSET = 4;

/** A storage level with the 80% and 90% markers. */
export function FillBar({ fullPct, hasMarkerLabels }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={[styles.bar, hasMarkerLabels && styles.labelledBar]}>
      <MeterBar fraction={fullPct === null ? null : fullPct / 100} height={12} />
      {STORAGE_TARGETS.map((targetPct, index) => (
        <View
          key={targetPct}
          testID={`target-marker-${targetPct}`}
          style={[styles.marker, { left: `${targetPct}%` }]}
        >
          <View style={styles.markerLine} />
          {hasMarkerLabels && (
            <AppText
              variant="footnote"
              aria-hidden
              allowFontScaling={false}
              style={[styles.markerLabel, { left: index === 0 ? -LABEL_OFFSET : LABEL_OFFSET }]}
            >
              {formatter.formatFixedPercent(targetPct)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 4 },
  labelledBar: { paddingBottom: 16 },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_LABEL_WIDTH,
    marginLeft: -MARKER_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  markerLine: { width: 2, height: 20, borderRadius: 1, backgroundColor: palette.textStrong },
  markerLabel: { fontSize: 10, marginTop: 1 },
});
