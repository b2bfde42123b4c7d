import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatAmount, formatSignedAmount } from '../../../../domain/format/amounts';
import { findArea, getAreaName, LNG_AREA } from '../../../../domain/places/areas';
import type { BorderBalance } from '../../../../domain/flows/flowBalance';
import { getLargestNet } from '../../../../domain/flows/flowTotals';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Icon } from '../../atoms/Common/Icon';
import { NetBar } from '../../atoms/Flows/NetBar';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  borders: readonly BorderBalance[];
}

/** A narrower window, in text-scaled points, has no room for the bars. */
const MIN_WIDTH_FOR_BARS = 370;

function renderSymbol(neighbour: string): ReactNode {
  if (neighbour === LNG_AREA) return <Icon name="boat" size={18} />;
  return findArea(neighbour) && <Flag code={neighbour} size={15} />;
}

function getCoverageNote({ coverage, imports, exports }: BorderBalance): string | null {
  if (coverage === 'complete') return null;
  return imports === null && exports === null ? 'not reported' : 'partial';
}

/** A row for each neighbour, with what came in, what went out and the net. */
export function BorderTable({ borders }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasBars = width / fontScale >= MIN_WIDTH_FOR_BARS;
  // With large text, the three columns share the whole row.
  const rowWidth = width - 2 * spacing.xl;
  const cellStyle = [styles.cell, { minWidth: Math.min(48 * fontScale, 0.3 * rowWidth) }];
  const netCellStyle = [styles.cell, { minWidth: Math.min(58 * fontScale, 0.4 * rowWidth) }];
  const largestNet = getLargestNet(borders);

  function renderRow(border: BorderBalance): ReactElement {
    const name = getAreaName(border.neighbour);
    const note = getCoverageNote(border);
    const [imports, exports] = [formatAmount(border.imports), formatAmount(border.exports)];
    const net = formatSignedAmount(border.net);
    return (
      <View
        key={border.neighbour}
        accessible
        role="listitem"
        aria-label={`${name}: in ${imports}, out ${exports}, net ${net}${note ? `, ${note}` : ''}`}
        style={styles.row}
      >
        <View style={[layout.row, styles.neighbour]}>
          {renderSymbol(border.neighbour)}
          <View style={layout.shrink}>
            <AppText variant="subtitle">{name}</AppText>
            {note && (
              <AppText variant="footnote" color={palette.amber}>
                {note}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.cells}>
          {hasBars && (
            <View style={styles.bar}>
              <NetBar net={border.net} largestNet={largestNet} />
            </View>
          )}
          <AppText variant="label" color={palette.textSoft} style={cellStyle}>
            {imports}
          </AppText>
          <AppText variant="label" color={palette.textSoft} style={cellStyle}>
            {exports}
          </AppText>
          <AppText variant="control" style={netCellStyle}>
            {net}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {['In', 'Out', 'Net'].map((heading) => (
          <AppText
            key={heading}
            variant="footnote"
            style={heading === 'Net' ? netCellStyle : cellStyle}
          >
            {heading}
          </AppText>
        ))}
      </View>
      <View role="list">{borders.map(renderRow)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 5 },
  neighbour: { flexShrink: 1, gap: 6 },
  cells: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  bar: { width: 68 },
  cell: { paddingLeft: spacing.xs, textAlign: 'right' },
});
