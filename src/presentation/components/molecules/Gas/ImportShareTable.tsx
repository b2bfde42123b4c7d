import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  getOriginImports,
  sortOriginsByShare,
  type ImportComparison,
} from '../../../../domain/gas/importShares';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { formatImportStatement } from '../../../presenters/Gas/importFigures';
import { formatOriginShare, getOriginName } from '../../../presenters/Gas/importLabels';
import { AppText } from '../../atoms/Common/AppText';
import { COLOR_DOT_SIZE, ColorDot } from '../../atoms/Common/ColorDot';
import { ShareBar } from '../../atoms/Common/ShareBar';
import { importColors } from '../../theme/importColors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { estimateMinContentWidth } from '../../theme/textWidth';
import { MAX_FONT_SCALES, textStyles } from '../../theme/typography';

interface Props {
  comparison: ImportComparison;
}

const MIN_PERIOD_WIDTH = 100;
const PAST_HEADING_WIDTH = 64;
const PAST_COLUMN_WIDTH = 46;
const SHARE_COLUMN_WIDTH = 62;

/** The last 30 days' shares as a bar, and as rows beside those of a year before. */
export function ImportShareTable({ comparison: { recent, yearAgo } }: Props): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_FONT_SCALES.content);
  const origins = sortOriginsByShare(recent);
  const names = origins.map(({ origin }) => getOriginName(origin));
  const nameWidth =
    COLOR_DOT_SIZE + spacing.sm + estimateMinContentWidth(names, textStyles.subtitle);
  const nameStyle = [styles.name, { flexBasis: nameWidth * scale }];
  const pastStyle = [styles.cell, { width: PAST_COLUMN_WIDTH * scale }];
  const shareStyle = [styles.cell, { width: SHARE_COLUMN_WIDTH * scale }];
  const date = formatter.formatDate(recent.to);

  return (
    <View>
      <ShareBar
        label={formatImportStatement(recent, formatter)}
        segments={origins.map(({ origin, sharePct }) => ({
          color: importColors[origin],
          sharePct,
        }))}
      />
      <View style={[styles.row, styles.header]}>
        <AppText
          variant="footnote"
          style={[styles.name, { flexBasis: MIN_PERIOD_WIDTH * scale }]}
        >{t`30 days to ${date}`}</AppText>
        <View aria-hidden style={styles.cells}>
          <AppText variant="footnote" style={[styles.cell, { width: PAST_HEADING_WIDTH * scale }]}>
            {t({ message: 'A year ago', comment: 'Column heading. At most 10 characters a word' })}
          </AppText>
          <AppText variant="footnote" style={shareStyle}>
            {t({
              message: 'Share',
              context: 'percentage',
              comment: 'Column heading. At most 9 characters',
            })}
          </AppText>
        </View>
      </View>
      {origins.map((imports) => {
        const { origin } = imports;
        const route = getOriginName(origin);
        const share = formatOriginShare(imports, formatter);
        const pastShare = formatOriginShare(getOriginImports(yearAgo, origin), formatter);
        return (
          <View
            key={origin}
            accessible
            role="group"
            aria-label={t({
              message: `${route}: ${share}. A year ago: ${pastShare}`,
              comment: 'For screen readers',
            })}
            testID={`import-row-${origin}`}
            style={[styles.row, styles.separated]}
          >
            <View style={[layout.row, nameStyle]}>
              <ColorDot color={importColors[origin]} />
              <AppText variant="subtitle" style={layout.shrink}>
                {route}
              </AppText>
            </View>
            <View style={styles.cells}>
              <AppText variant="footnote" style={pastStyle}>
                {pastShare}
              </AppText>
              <AppText variant="bodyStrong" style={shareStyle}>
                {share}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 6,
  },
  header: { marginTop: spacing.xs },
  separated: { borderTopWidth: 1, borderTopColor: palette.hairline },
  name: { flexGrow: 1, maxWidth: '100%' },
  cells: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  cell: { flexShrink: 1, textAlign: 'right' },
});
