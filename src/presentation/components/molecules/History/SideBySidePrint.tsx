import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePrintScale } from '../../../hooks/Print/usePrintScale';
import type { SideBySide } from '../../../presenters/History/SideBySide';
import { AppText } from '../../atoms/Common/AppText';
import { PrintText } from '../../atoms/Print/PrintText';
import { layout } from '../../theme/layout';
import { PRINT_PAGE, printPalette } from '../../theme/print';

const MAX_SINGLE_COLUMN_ROWS = 6;

/** In print units. A short table is set larger, to fill its page. */
const SIZES = {
  oneColumn: { text: 18, cellWidth: 150, rowPadding: 12 },
  twoColumns: { text: 14, cellWidth: 84, rowPadding: 9 },
};

/** `SideBySideTable` on a print page. A long table takes two columns, to stay landscape. */
export function SideBySidePrint({ referenceTitle, valueTitle, rows }: SideBySide): ReactElement {
  const scale = usePrintScale();
  const isLong = rows.length > MAX_SINGLE_COLUMN_ROWS;
  const sizes = isLong ? SIZES.twoColumns : SIZES.oneColumn;
  const columns = isLong ? chunk(rows, Math.ceil(rows.length / 2)) : [rows];
  const cellStyle = [styles.cell, { width: sizes.cellWidth * scale }];
  const rowStyle = [
    styles.row,
    { paddingVertical: sizes.rowPadding * scale, borderBottomWidth: scale },
  ];

  return (
    <View style={[styles.table, { gap: PRINT_PAGE.margin * scale }]}>
      {columns.map((columnRows, index) => (
        <View key={index} style={layout.fill}>
          <View style={[rowStyle, styles.header]}>
            <PrintText size={13} style={cellStyle}>
              {referenceTitle}
            </PrintText>
            <PrintText size={13} isBold style={cellStyle}>
              {valueTitle}
            </PrintText>
          </View>
          {columnRows.map(({ id, label, reference, value, note }) => (
            <View key={id} style={rowStyle}>
              <View style={layout.fill}>
                <PrintText size={sizes.text}>{label}</PrintText>
                {Boolean(note) && <AppText variant="footnote">{note}</AppText>}
              </View>
              <PrintText size={sizes.text} style={cellStyle}>
                {reference}
              </PrintText>
              <PrintText size={sizes.text} isBold style={cellStyle}>
                {value}
              </PrintText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomColor: printPalette.rule },
  header: { justifyContent: 'flex-end', borderBottomColor: printPalette.ink },
  cell: { textAlign: 'right' },
});
