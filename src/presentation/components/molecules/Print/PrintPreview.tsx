import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { PRINT_PAGE, printPalette } from '../../theme/print';
import { getPrintPageWidth } from './PrintPage';

interface Props {
  /** A `PrintPage`. */
  children: ReactNode;
}

/** Shrinks the page to the available width. A capture of the page ignores this transform. */
export function PrintPreview({ children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(PRINT_PAGE.width / PRINT_PAGE.minHeight);
  const pageWidth = getPrintPageWidth();

  function updateAspectRatio({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > 0) setAspectRatio(pageWidth / nativeEvent.layout.height);
  }

  return (
    <View
      style={[styles.preview, { aspectRatio }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        style={[styles.page, { width: pageWidth, transform: [{ scale: width / pageWidth }] }]}
        onLayout={updateAspectRatio}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: printPalette.paper,
  },
  page: { position: 'absolute', top: 0, left: 0, transformOrigin: [0, 0, 0] },
});
