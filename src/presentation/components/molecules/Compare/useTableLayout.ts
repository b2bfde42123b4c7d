import { sum } from 'd3-array';
import { useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { useCardColumns } from '../../../hooks/Layout/useCardColumns';
import { getAreaName } from '../../../i18n/placeNames';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { estimateMinContentWidth } from '../../theme/textWidth';
import { fontFamilies, MAX_FONT_SCALES, textStyles } from '../../theme/typography';

export interface ColumnContent {
  headings: readonly string[];
  cells: readonly { valueText: string; details: readonly string[] }[];
}

interface TableLayout {
  /** For the table's `onLayout`. */
  updateWidth(event: LayoutChangeEvent): void;
  /** Whether each country is named by its code. */
  isAbbreviated: boolean;
  rowStyle: ViewStyle;
  nameStyle: ViewStyle;
  columnStyles: ViewStyle[];
}

export const DETAIL_TEXT_STYLE = {
  fontFamily: fontFamilies.regular,
  fontSize: 11,
  letterSpacing: -0.2,
};

const FLAG_WIDTH = 23;
const CODE_WIDTH = 22;
const COLUMN_GAP = 4;
/** How far the rows reach into the card's padding where the names would not fit otherwise. */
const OVERHANG = 8;
/** A card's padding and border. */
const TABLE_INSETS = 2 * (spacing.xl + 1);

function measureColumn({ headings, cells }: ColumnContent): number {
  const values = cells.map((cell) => cell.valueText);
  const details = cells.flatMap((cell) => cell.details);
  return (
    COLUMN_GAP +
    Math.max(
      MIN_TOUCH_SIZE,
      estimateMinContentWidth(headings, textStyles.footnote),
      estimateMinContentWidth(values, textStyles.labelStrong),
      estimateMinContentWidth(details, DETAIL_TEXT_STYLE),
    )
  );
}

/**
 * Column widths that all rows share, and at which no word breaks. Where the names do not fit beside
 * the columns, codes replace them. Where codes do not fit either, each name takes its own line.
 */
export function useTableLayout(
  countryCodes: readonly string[],
  columns: readonly ColumnContent[],
  nameHeading = '',
): TableLayout {
  const [tableWidth, setTableWidth] = useState(useCardColumns().cardWidth - TABLE_INSETS);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.content);
  const columnWidths = columns.map((column) => measureColumn(column) * fontScale);
  const nameWidth =
    FLAG_WIDTH +
    estimateMinContentWidth(countryCodes.map(getAreaName), textStyles.control) * fontScale;
  const codeWidth = Math.max(
    FLAG_WIDTH + CODE_WIDTH * fontScale,
    estimateMinContentWidth([nameHeading], textStyles.footnote) * fontScale,
  );
  // Names are worth their width only if the columns keep twice their least gap.
  const widthWithNames = nameWidth + sum(columnWidths) + columns.length * COLUMN_GAP;
  const overhang = widthWithNames > tableWidth ? OVERHANG : 0;
  const width = tableWidth + 2 * overhang;
  const freeWidth = width - sum(columnWidths);
  const isStacked = codeWidth > freeWidth;
  const isAbbreviated = !isStacked && widthWithNames > width;
  const firstColumnWidth = isAbbreviated ? codeWidth : nameWidth;
  // Columns that do not fit one line wrap in pairs, so that each stays under its heading.
  const minColumnWidth = freeWidth < 0 ? Math.floor(width / 2) - 1 : 0;

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setTableWidth(nativeEvent.layout.width);
  }

  return {
    updateWidth,
    isAbbreviated,
    rowStyle: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -overhang },
    nameStyle: { flexGrow: 1, flexBasis: isStacked ? '100%' : firstColumnWidth },
    columnStyles: columnWidths.map((columnWidth) => ({
      flexGrow: 1,
      flexBasis: Math.max(columnWidth, minColumnWidth),
    })),
  };
}

export const tableStyles = StyleSheet.create({
  bodyRow: { borderTopWidth: 1, borderTopColor: palette.hairline },
  cellText: { paddingLeft: COLUMN_GAP, textAlign: 'right' },
});
