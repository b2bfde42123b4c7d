import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { MarkerAppearance, MarkerShape } from '../../../map/MapScene';
import { getAppearanceKey, getMarkerSize } from '../../../map/markerAppearance';
import { layout } from '../../theme/layout';
import { mapPalette } from '../../theme/mapPalette';
import { palette } from '../../theme/palette';
import { fontFamilies } from '../../theme/typography';
import { Icon, type IconName } from '../Common/Icon';
import { FillRing } from './FillRing';

interface Props {
  marker: MarkerAppearance;
}

interface ShapeStyle {
  background: string;
  foreground: string;
  /** Shown where the marker has no text. */
  icon?: IconName;
  /** Countries and their totals are square, and places are round. */
  isSquare?: boolean;
  /** Of the ring that shows the fill. */
  ringColor?: string;
}

const SHAPE_STYLES: Record<MarkerShape, ShapeStyle> = {
  area: { background: mapPalette.badge, foreground: palette.textStrong, isSquare: true },
  ship: { background: mapPalette.badge, foreground: palette.textMuted, icon: 'boat' },
  storage: {
    background: mapPalette.badge,
    foreground: palette.textStrong,
    ringColor: mapPalette.gas,
  },
  lng: {
    background: mapPalette.badge,
    foreground: palette.textStrong,
    ringColor: mapPalette.lng,
    icon: 'boat',
  },
  terminal: { background: mapPalette.oil, foreground: palette.textOnSelected, icon: 'water' },
  'oil-stock': { background: mapPalette.oil, foreground: palette.textOnSelected, isSquare: true },
  'coal-stock': { background: mapPalette.badge, foreground: palette.textStrong, isSquare: true },
};

const FONT_SIZE = 11;
/** The mean width of a character of "62%", per point of font size. */
const CHARACTER_WIDTH = 0.7;
/** What a ring takes from a marker's width. */
const RING_INSET = 8;

const SELECTED_COLORS = { background: palette.textStrong, foreground: palette.textOnSelected };

function MarkerSymbolView({ marker }: Props): ReactElement {
  const { shape, radius, text, fillPct = null, isSelected } = marker;
  const { icon, isSquare, ringColor, ...restingColors } = SHAPE_STYLES[shape];
  const { background, foreground } = isSelected ? SELECTED_COLORS : restingColors;
  const fontSize =
    ringColor && text
      ? Math.min((2 * radius - RING_INSET) / (CHARACTER_WIDTH * text.length), FONT_SIZE)
      : FONT_SIZE;
  const box = {
    ...getMarkerSize(marker),
    borderRadius: isSquare ? radius / 2 : radius,
    backgroundColor: background,
  };
  return (
    <View collapsable={false} style={[layout.centered, box]}>
      {ringColor && <FillRing color={ringColor} radius={radius} fillPct={fillPct} />}
      {text === undefined ? (
        icon && <Icon name={icon} size={ringColor ? radius : radius + 3} color={foreground} />
      ) : (
        <Text allowFontScaling={false} style={[styles.text, { color: foreground, fontSize }]}>
          {text}
        </Text>
      )}
    </View>
  );
}

/** What both maps and the legends draw for a marker. Its text keeps its size, like the map. */
export const MarkerSymbol = memo(
  MarkerSymbolView,
  (previous, next) => getAppearanceKey(previous.marker) === getAppearanceKey(next.marker),
);

const styles = StyleSheet.create({
  text: {
    fontFamily: fontFamilies.bold,
    lineHeight: 13,
    letterSpacing: -0.2,
    textAlign: 'center',
  },
});
