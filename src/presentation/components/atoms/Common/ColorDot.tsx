import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';

interface Props {
  color: string;
}

export function ColorDot({ color }: Props): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
