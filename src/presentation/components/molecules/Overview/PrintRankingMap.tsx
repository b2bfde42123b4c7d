import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import type { Ranking } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { MISSING } from '../../../i18n/numberFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { createChoropleth } from '../../../presenters/Ranking/choropleth';
import { formatBasis, getMetricTitle } from '../../../presenters/Ranking/rankingLabels';
import { AppText } from '../../atoms/Common/AppText';
import { PrintDrawing } from '../../atoms/Print/PrintDrawing';
import { PrintLabel } from '../../atoms/Print/PrintLabel';
import { printChoroplethColors } from '../../theme/choroplethColors';
import { PRINT_DRAWING, printPalette } from '../../theme/print';
import { ChoroplethShapes } from './ChoroplethShapes';
import { VIEW_BOX } from './choroplethGeometry';

const COLUMN_GAP = 24;
const KEY_LEFT = VIEW_BOX.width + COLUMN_GAP;
const COLUMN_WIDTH = (PRINT_DRAWING.width - KEY_LEFT - COLUMN_GAP) / 2;
const ROW_HEIGHT = 19;
const LEGEND_TOP = 32;
const LIST_TOP = 112;
const SWATCH_SIZE = 13;

/** Places item `index` of `count` in two columns, filled top to bottom. */
function placeItem(index: number, count: number, top: number): { transform: string } {
  const rowCount = Math.ceil(count / 2);
  const left = KEY_LEFT + Math.floor(index / rowCount) * (COLUMN_WIDTH + COLUMN_GAP);
  return { transform: `translate(${left} ${top + (index % rowCount) * ROW_HEIGHT})` };
}

/** The map beside its legend and every country's value, so that no figure depends on colour. */
export function PrintRankingMap({ ranking }: { ranking: Ranking }): ReactElement {
  const formatter = useFormatter();
  const { areas, classes, footnotes } = createChoropleth(ranking, useDeviceTime().nowMs, formatter);
  const colors = printChoroplethColors;
  const legendItems = classes.map(({ shadeIndex, text }) => ({
    color: colors.shades[shadeIndex]!.fill,
    text,
  }));
  legendItems.push({
    color: colors.missingLand,
    text: t({ message: `no comparable figure`, comment: 'In a map legend' }),
  });
  return (
    <>
      <PrintDrawing height={VIEW_BOX.height}>
        <Defs>
          <ClipPath id="choropleth-frame">
            <Rect {...VIEW_BOX} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#choropleth-frame)">
          <ChoroplethShapes areas={areas} colors={colors} />
          <Rect {...VIEW_BOX} fill="none" stroke={colors.border} />
        </G>
        <PrintLabel
          text={formatBasis(ranking.metric, formatter) || getMetricTitle(ranking.metric)}
          x={KEY_LEFT}
          y={8}
          size={11}
          color={printPalette.mutedInk}
        />
        {legendItems.map(({ color, text }, index) => (
          <G key={text} {...placeItem(index, legendItems.length, LEGEND_TOP)}>
            <Rect
              y={-SWATCH_SIZE / 2}
              width={SWATCH_SIZE}
              height={SWATCH_SIZE}
              fill={color}
              stroke={colors.border}
              strokeWidth={0.5}
            />
            <PrintLabel text={text} x={SWATCH_SIZE + 6} y={0} />
          </G>
        ))}
        {areas.map(({ code, text }, index) => (
          <G key={code} {...placeItem(index, areas.length, LIST_TOP)}>
            <PrintLabel text={getAreaName(code)} x={0} y={0} />
            <PrintLabel text={text ?? MISSING} x={COLUMN_WIDTH} y={0} anchor="end" isBold />
          </G>
        ))}
      </PrintDrawing>
      {footnotes.length > 0 && <AppText variant="footnote">{joinParts(...footnotes)}</AppText>}
    </>
  );
}
