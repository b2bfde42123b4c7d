import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { ChoroplethArea } from '../../../presenters/Ranking/choropleth';
import type { ChoroplethColors, Shade } from '../../theme/choroplethColors';
import { palette } from '../../theme/palette';
import { fontFamilies } from '../../theme/typography';
import { getLabelPoint, listLandPaths } from './choroplethGeometry';

interface Props {
  areas: readonly ChoroplethArea[];
  colors: ChoroplethColors;
  outlinedCode?: string;
}

const FONT_SIZE = 10;
const LABEL_HEIGHT = 12;
const CHARACTER_WIDTH = 6.2;
const BORDER_WIDTH = 0.5;
const DOT_RADIUS = 3.5;

/** Countries that their label hides. It has an outline, and a dot stands in for a missing one. */
const SMALL_COUNTRY_CODES = new Set(['CY', 'LU', 'MT', 'SI']);

function getShade({ shadeIndex, text }: ChoroplethArea, colors: ChoroplethColors): Shade {
  if (shadeIndex !== null) return colors.shades[shadeIndex]!;
  return text === null ? { ...colors.unranked, fill: colors.missingLand } : colors.unranked;
}

/** The value on a patch of its country's colour, so that it stays legible beyond the border. */
function AreaLabel({
  area,
  colors,
}: {
  area: ChoroplethArea;
  colors: ChoroplethColors;
}): ReactElement | null {
  const { x, y } = getLabelPoint(area.code);
  const shade = getShade(area, colors);
  const isSmall = SMALL_COUNTRY_CODES.has(area.code);
  const paint = {
    fill: shade.fill,
    stroke: isSmall ? colors.border : undefined,
    strokeWidth: BORDER_WIDTH,
  };
  if (area.text === null)
    return isSmall ? <Circle cx={x} cy={y} r={DOT_RADIUS} {...paint} /> : null;

  const width = Math.max(area.text.length * CHARACTER_WIDTH + 2, LABEL_HEIGHT);
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - LABEL_HEIGHT / 2}
        width={width}
        height={LABEL_HEIGHT}
        rx={4}
        {...paint}
      />
      <Text
        x={x}
        y={y + 0.36 * FONT_SIZE}
        textAnchor="middle"
        fontFamily={fontFamilies.bold}
        fontSize={FONT_SIZE}
        fill={shade.text}
      >
        {area.text}
      </Text>
    </G>
  );
}

/** The land and its labels, in the units of `VIEW_BOX`. */
export function ChoroplethShapes({ areas, colors, outlinedCode }: Props): ReactElement {
  const fills = new Map(areas.map((area) => [area.code, getShade(area, colors).fill]));
  const landPaths = listLandPaths();
  const outline = landPaths.find(({ code }) => code === outlinedCode);
  return (
    <G>
      <G stroke={colors.border} strokeWidth={BORDER_WIDTH} strokeLinejoin="round">
        {landPaths.map(({ code, path }) => (
          <Path key={code} d={path} fill={fills.get(code) ?? colors.otherLand} />
        ))}
        {outline && (
          <Path d={outline.path} fill="none" stroke={palette.textStrong} strokeWidth={1.5} />
        )}
      </G>
      {areas.map((area) => (
        <AreaLabel key={area.code} area={area} colors={colors} />
      ))}
    </G>
  );
}
