import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { joinParts } from '../../../i18n/joinParts';
import type { SideBySide } from '../../../presenters/History/SideBySide';
import { AppText } from '../../atoms/Common/AppText';
import { COLOR_DOT_SIZE, ColorDot } from '../../atoms/Common/ColorDot';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette, sourceColors } from '../../theme/palette';
import { estimateMinContentWidth } from '../../theme/textWidth';
import { MAX_FONT_SCALES, textStyles } from '../../theme/typography';
import { SideBySidePrint } from './SideBySidePrint';

const MIN_LABEL_WIDTH = 104;
const COLUMN_WIDTH = 64;
/** Two columns of this scale fill a card on a 320-point screen. */
const MAX_COLUMN_SCALE = 1.75;

function estimateLabelWidth({ label, source }: SideBySide['rows'][number]): number {
  return (
    estimateMinContentWidth([label], textStyles.subtitle) +
    (source ? COLOR_DOT_SIZE + spacing.sm : 0)
  );
}

/** A row for each figure. The numbers move under their label when it leaves them no room. */
export function SideBySideTable(props: SideBySide): ReactElement {
  const { referenceTitle, valueTitle, rows } = props;
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.content);
  if (useIsPrinting()) return <SideBySidePrint {...props} />;
  const cellStyle = [styles.cell, { minWidth: COLUMN_WIDTH * Math.min(scale, MAX_COLUMN_SCALE) }];
  const labelWidth = Math.max(MIN_LABEL_WIDTH, ...rows.map(estimateLabelWidth));

  return (
    <View>
      <View aria-hidden style={[styles.line, styles.header]}>
        <AppText variant="footnote" style={cellStyle}>
          {referenceTitle}
        </AppText>
        <AppText variant="footnote" style={cellStyle}>
          {valueTitle}
        </AppText>
      </View>
      {rows.map(({ id, label, source, reference, value, note }) => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={joinParts(
            label,
            `${valueTitle}: ${value}`,
            `${referenceTitle}: ${reference}`,
            note,
          )}
          testID={`row-${id}`}
          style={styles.row}
        >
          <View style={styles.line}>
            <View style={[layout.row, styles.label, { flexBasis: labelWidth * scale }]}>
              {source && <ColorDot color={sourceColors[source]} />}
              <AppText variant="subtitle" style={layout.shrink}>
                {label}
              </AppText>
            </View>
            <View style={styles.cells}>
              <AppText variant="footnote" style={cellStyle}>
                {reference}
              </AppText>
              <AppText variant="bodyStrong" style={cellStyle}>
                {value}
              </AppText>
            </View>
          </View>
          {Boolean(note) && (
            <AppText variant="footnote" color={palette.textSoft}>
              {note}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  row: { gap: 2, paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: palette.hairline },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  cells: { flexDirection: 'row', alignItems: 'center' },
  cell: { paddingLeft: spacing.sm, textAlign: 'right' },
});
