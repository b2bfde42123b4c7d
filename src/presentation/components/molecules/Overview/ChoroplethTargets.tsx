import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';
import type { ChoroplethArea } from '../../../presenters/Ranking/choropleth';
import { Touchable } from '../../atoms/Common/Touchable';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { findCountryCodeAt, getLabelPoint, VIEW_BOX } from './choroplethGeometry';

interface Props {
  areas: readonly ChoroplethArea[];
  /** The country under the finger, and undefined once it lifts. */
  onPressedCodeChange(code: string | undefined): void;
  onCountryPress(code: string): void;
}

/** Lies over the drawing. Touches use the hit test; screen readers and keyboards get a button per country. */
export function ChoroplethTargets({
  areas,
  onPressedCodeChange,
  onCountryPress,
}: Props): ReactElement {
  const unitsPerPoint = useRef(1);
  const touchedCode = useRef<string>(undefined);

  function updateScale({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0)
      unitsPerPoint.current = VIEW_BOX.width / nativeEvent.layout.width;
  }

  function recordTouch({ nativeEvent }: GestureResponderEvent): void {
    touchedCode.current = findCountryCodeAt({
      x: nativeEvent.locationX * unitsPerPoint.current,
      y: nativeEvent.locationY * unitsPerPoint.current,
    });
    onPressedCodeChange(touchedCode.current);
  }

  function openTouchedCountry(): void {
    if (touchedCode.current) onCountryPress(touchedCode.current);
    touchedCode.current = undefined;
  }

  return (
    <>
      <Pressable
        testID="overview-map"
        accessible={false}
        tabIndex={-1}
        onLayout={updateScale}
        onPressIn={recordTouch}
        onPressOut={() => onPressedCodeChange(undefined)}
        onPress={openTouchedCountry}
        style={StyleSheet.absoluteFill}
      />
      {areas.map(({ code, label }) => {
        const { x, y } = getLabelPoint(code);
        return (
          <Touchable
            key={code}
            testID={`map-country-${code}`}
            label={label}
            onPress={() => onCountryPress(code)}
            onAccessibilityTap={() => onCountryPress(code)}
            style={[
              styles.button,
              { left: `${(100 * x) / VIEW_BOX.width}%`, top: `${(100 * y) / VIEW_BOX.height}%` },
            ]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', margin: -MIN_TOUCH_SIZE / 2, pointerEvents: 'none' },
});
