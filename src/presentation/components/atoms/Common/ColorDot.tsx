import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';

interface Props {
  color: string;
  opacity?: number;
}

export function ColorDot({ color, opacity }: Props): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color, opacity }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
