import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  width: number;
  height: number;
}

/** Holds the place of one line or value that is still loading. */
export function TextPlaceholder({ width, height }: Props): ReactElement {
  return (
    <View role="progressbar" aria-label={t`Loading`} style={[styles.block, { width, height }]} />
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.row, backgroundColor: palette.hairline },
});
