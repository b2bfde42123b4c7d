import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getAppearanceKey } from '../../../map/markerAppearance';
import type { MarkerAppearance, MarkerShape } from '../../../map/MapScene';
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
  /** National totals are square, and places are round. */
  isSquare?: boolean;
}

const SHAPE_STYLES: Record<MarkerShape, ShapeStyle> = {
  area: { background: mapPalette.badge, foreground: palette.textSoft },
  ship: { background: mapPalette.badge, foreground: palette.textMuted, icon: 'boat' },
  storage: { background: mapPalette.badge, foreground: palette.textStrong },
  terminal: { background: mapPalette.oil, foreground: palette.textOnSelected, icon: 'water' },
  'oil-stock': { background: mapPalette.oil, foreground: palette.textOnSelected, isSquare: true },
  'coal-stock': { background: mapPalette.coal, foreground: palette.textOnSelected, isSquare: true },
};

const MAX_FONT_SIZE = 9;

const SELECTED_COLORS = { background: palette.textStrong, foreground: palette.textOnSelected };

function MarkerSymbolView({ marker }: Props): ReactElement {
  const { shape, radius, text, fillPct = null, isSelected } = marker;
  const { icon, isSquare, ...restingColors } = SHAPE_STYLES[shape];
  const { background, foreground } = isSelected ? SELECTED_COLORS : restingColors;
  const fontSize = Math.min(radius, MAX_FONT_SIZE);
  const box = {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: isSquare ? radius / 2 : radius,
    backgroundColor: background,
  };
  return (
    <View collapsable={false} style={[layout.centered, box]}>
      {shape === 'storage' && <FillRing radius={radius} fillPct={fillPct} />}
      {text === undefined ? (
        icon && <Icon name={icon} size={radius + 3} color={foreground} />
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
    lineHeight: 11,
    letterSpacing: -0.2,
    textAlign: 'center',
  },
});
