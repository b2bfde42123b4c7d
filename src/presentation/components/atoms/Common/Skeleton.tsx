import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  label: string;
  /** The height of the content that will replace it. */
  height: number;
}

export function Skeleton({ label, height }: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.skeleton, { height }]}>
      <View style={[styles.block, styles.figure]} />
      <View style={[styles.block, styles.body]} />
      <View style={[styles.block, styles.footnote]} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  block: { borderRadius: radii.row, backgroundColor: palette.hairline },
  figure: { width: '50%', height: 28 },
  body: { flex: 1 },
  footnote: { width: '70%', height: 12 },
});
