import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';

interface Props {
  color: string;
}

export const COLOR_DOT_SIZE = 10;

export function ColorDot({ color }: Props): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: COLOR_DOT_SIZE, height: COLOR_DOT_SIZE, borderRadius: radii.round },
});
