import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';

interface Props {
  /** One sentence for screen readers. */
  label: string;
  /** Each has its own colour. One without a positive share is not drawn. */
  segments: readonly { color: string; sharePct: number | null }[];
}

/** A whole, divided into its shares. */
export function ShareBar({ label, segments }: Props): ReactElement {
  const drawnSegments = segments.filter(({ sharePct }) => sharePct !== null && sharePct > 0);
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {drawnSegments.map(({ color, sharePct }) => (
        <View key={color} style={{ flexGrow: sharePct!, backgroundColor: color }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 18,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
