import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findArea, LNG_AREA } from '../../../../domain/places/areas';
import type { BorderBalance } from '../../../../domain/flows/flowBalance';
import { getLargestNet } from '../../../../domain/flows/flowTotals';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Icon } from '../../atoms/Common/Icon';
import { NetBar } from '../../atoms/Flows/NetBar';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';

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
  return imports === null && exports === null ? t`not reported` : getQualifierLabel('partial');
}

/** A row for each neighbour, with what came in, what went out and the net. */
export function BorderTable({ borders }: Props): ReactElement {
  const { formatAmount, formatSignedAmount } = useFormatter();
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
    const [imported, exported] = [formatAmount(border.imports), formatAmount(border.exports)];
    const net = formatSignedAmount(border.net);
    const label = t({
      message: `${name}: in ${imported}, out ${exported}, net ${net}`,
      comment: 'For screen readers: imports from and exports to one neighbour',
    });
    return (
      <View
        key={border.neighbour}
        accessible
        role="listitem"
        aria-label={note ? `${label}, ${note}` : label}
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
            {imported}
          </AppText>
          <AppText variant="label" color={palette.textSoft} style={cellStyle}>
            {exported}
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
        <AppText variant="footnote" style={cellStyle}>
          {t({ message: 'In', context: 'imports', comment: 'Column heading, at most 6 letters' })}
        </AppText>
        <AppText variant="footnote" style={cellStyle}>
          {t({ message: 'Out', context: 'exports', comment: 'Column heading, at most 6 letters' })}
        </AppText>
        <AppText variant="footnote" style={netCellStyle}>
          {t({ message: 'Net', comment: 'Imports minus exports, at most 7 letters' })}
        </AppText>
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
