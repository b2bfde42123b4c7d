import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  /** Clamped to the track. Null draws the track alone. */
  fraction: number | null;
  height?: number;
  color?: string;
}

export function MeterBar({ fraction, height = 6, color = palette.accent }: Props): ReactElement {
  return (
    <View style={[styles.track, { height }]}>
      {fraction !== null && (
        <View
          testID="meter-fill"
          style={[
            styles.fill,
            { width: `${Math.min(Math.max(fraction, 0), 1) * 100}%`, backgroundColor: color },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: palette.overlay },
  fill: { height: '100%', borderRadius: radii.round },
});
