import { max, sum } from 'd3-array';
import { useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { getAreaName } from '../../../i18n/placeNames';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { useCardColumns } from '../../../hooks/Layout/useCardColumns';

export interface ColumnContent {
  headings: readonly string[];
  cells: readonly { valueText: string; details: readonly string[] }[];
}

interface TableLayout {
  /** For the table's `onLayout`. */
  updateWidth(event: LayoutChangeEvent): void;
  /** Whether each country is named by its code. */
  isAbbreviated: boolean;
  nameStyle: ViewStyle;
  columnStyles: ViewStyle[];
}

/** The mean width of a character. */
const CHARACTER_WIDTHS = { name: 7.8, value: 9, heading: 7.6, detail: 5.5 };
const FLAG_WIDTH = 23;
const CODE_WIDTH = 22;
const COLUMN_GAP = 4;
/** How far the table reaches into the card's padding. */
const OVERHANG = 8;
/** A card's padding and border. */
const TABLE_INSETS = 2 * (spacing.xl + 1 - OVERHANG);

function measureLongestWord(texts: readonly string[], characterWidth: number): number {
  const words = texts.flatMap((text) => text.split(/[ -]/));
  return (max(words, (word) => word.length) ?? 0) * characterWidth;
}

function measureColumn({ headings, cells }: ColumnContent): number {
  const values = cells.map((cell) => cell.valueText);
  const details = cells.flatMap((cell) => cell.details);
  return (
    COLUMN_GAP +
    Math.max(
      MIN_TOUCH_SIZE,
      measureLongestWord(headings, CHARACTER_WIDTHS.heading),
      measureLongestWord(values, CHARACTER_WIDTHS.value),
      measureLongestWord(details, CHARACTER_WIDTHS.detail),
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
): TableLayout {
  const [width, setWidth] = useState(useCardColumns().cardWidth - TABLE_INSETS);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.content);
  const columnWidths = columns.map((column) => measureColumn(column) * fontScale);
  const nameWidth =
    FLAG_WIDTH +
    measureLongestWord(countryCodes.map(getAreaName), CHARACTER_WIDTHS.name) * fontScale;
  const codeWidth = FLAG_WIDTH + CODE_WIDTH * fontScale;
  const freeWidth = width - sum(columnWidths);
  const isStacked = codeWidth > freeWidth;
  const isAbbreviated = !isStacked && nameWidth > freeWidth;
  const firstColumnWidth = isAbbreviated ? codeWidth : nameWidth;
  // Columns that do not fit one line wrap in pairs, so that each stays under its heading.
  const minColumnWidth = freeWidth < 0 ? Math.floor(width / 2) - 1 : 0;

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return {
    updateWidth,
    isAbbreviated,
    nameStyle: { flexGrow: 1, flexBasis: isStacked ? '100%' : firstColumnWidth },
    columnStyles: columnWidths.map((columnWidth) => ({
      flexGrow: 1,
      flexBasis: Math.max(columnWidth, minColumnWidth),
    })),
  };
}

export const tableStyles = StyleSheet.create({
  table: { marginHorizontal: -OVERHANG },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  bodyRow: { borderTopWidth: 1, borderTopColor: palette.hairline },
  cellText: { textAlign: 'right' },
});
