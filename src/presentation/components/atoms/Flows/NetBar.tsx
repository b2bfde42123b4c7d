import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapPalette } from '../../theme/mapPalette';
import { radii } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  net: number | null;
  /** The largest absolute net among the rows that are compared. */
  largestNet: number;
}

/** Grows right from the centre for a net import, and left for a net export. */
export function NetBar({ net, largestNet }: Props): ReactElement {
  return (
    <View style={styles.track}>
      <View style={styles.axis} />
      {net !== null && net !== 0 && (
        <View
          style={[
            styles.bar,
            net > 0 ? styles.imports : styles.exports,
            { width: `${(50 * Math.abs(net)) / largestNet}%` },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 14, alignItems: 'center', justifyContent: 'center' },
  axis: { width: 1, height: '100%', backgroundColor: palette.overlay },
  bar: { position: 'absolute', minWidth: 2, height: 8, borderRadius: radii.round },
  imports: { left: '50%', backgroundColor: mapPalette.imports },
  exports: { right: '50%', backgroundColor: mapPalette.exports },
});
