import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../../map/viewport';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { InteractiveMap, type InteractiveMapProps } from './InteractiveMap';

interface Props extends Omit<InteractiveMapProps, 'size'> {
  /** A message on top of the map. */
  children: ReactNode;
}

/** Measures the free space and fills it with the map. */
export function MapCanvas({ children, ...mapProps }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can measure 0 by 0.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="map" style={layout.fill} onLayout={handleLayout}>
      {/* The key fits the map afresh when a tablet turns. */}
      {size && <InteractiveMap key={size.width} {...mapProps} size={size} />}
      <View style={[layout.column, styles.message]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { position: 'absolute', padding: spacing.lg, pointerEvents: 'box-none' },
});
