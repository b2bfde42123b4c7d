import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../../map/viewport';
import { layout } from '../../theme/layout';
import { mapPalette } from '../../theme/mapPalette';
import { spacing } from '../../theme/metrics';
import { InteractiveMap, type InteractiveMapProps } from './InteractiveMap';

interface Props extends Omit<InteractiveMapProps, 'size'> {
  /** Says what the map shows, for screen readers. */
  label: string;
  /** A message on top of the map. */
  children: ReactNode;
}

/** Fills the free space with the map. Screen readers get it as one picture, and use the list. */
export function MapCanvas({ label, children, ...mapProps }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can measure 0 by 0.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View style={layout.fill}>
      <View
        accessible
        role="img"
        aria-label={`${label} The list has the same data.`}
        testID="map"
        onLayout={handleLayout}
        style={styles.map}
      >
        {size && <InteractiveMap {...mapProps} size={size} />}
      </View>
      <LinearGradient colors={[mapPalette.sea, mapPalette.clearSea]} style={styles.topFade} />
      <View style={[layout.column, styles.message]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapPalette.sea },
  topFade: { position: 'absolute', width: '100%', height: 28, pointerEvents: 'none' },
  message: { position: 'absolute', padding: spacing.lg, pointerEvents: 'box-none' },
});
