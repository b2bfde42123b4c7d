import type { ReactElement, ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { PrintScaleContext } from '../../../hooks/Print/usePrintScale';
import { endSentence, joinParts } from '../../../i18n/joinParts';
import { appendQualifiers } from '../../../presenters/Common/attribution';
import type { DataTable, Figure } from '../../../presenters/Common/Figure';
import { PrintText } from '../../atoms/Print/PrintText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { PRINT_IMAGE_WIDTH_PX, PRINT_PAGE, printPalette } from '../../theme/print';

/** The figure that a print image leads with, and the sentence that says what it is. */
export type PrintHeadline = Pick<Figure, 'headline' | 'statement' | 'qualifiers'>;

interface Props {
  table: Pick<DataTable, 'title' | 'areaName' | 'period' | 'qualifiers'>;
  figure?: PrintHeadline | null;
  sourceLine: string;
  notice?: string;
  children: ReactNode;
  ref?: Ref<View>;
}

const MAX_LARGE_HEADLINE_LENGTH = 20;
const MAX_HEADLINE_LINES = 2;

/** A list of figures is cut to its first, since the statement beside it gives them all. */
function shortenHeadline(headline: string): string {
  const lines = headline.split('\n');
  return lines.length > MAX_HEADLINE_LINES ? lines[0]! : headline;
}

/**
 * Both platforms capture a view at the screen's density, and would only resample it to another
 * size. So the page is laid out at as many points as give the image's pixels.
 */
export function getPrintPageWidth(): number {
  return PRINT_IMAGE_WIDTH_PX / PixelRatio.get();
}

/** The white, landscape image: title, period, headline figure, `children` and the source. */
export function PrintPage({
  table,
  figure,
  sourceLine,
  notice,
  children,
  ref,
}: Props): ReactElement {
  const headline = shortenHeadline(figure?.headline ?? '');
  const width = getPrintPageWidth();
  const scale = width / PRINT_PAGE.width;
  const gap = spacing.sm * scale;
  const size = {
    width,
    gap,
    minHeight: PRINT_PAGE.minHeight * scale,
    padding: PRINT_PAGE.margin * scale,
  };

  return (
    <View ref={ref} collapsable={false} testID="print-image" style={[styles.page, size]}>
      <PrintScaleContext value={scale}>
        <View style={{ gap: gap / 4 }}>
          <PrintText size={22} isBold>
            {table.title}
          </PrintText>
          <PrintText size={14} color={printPalette.mutedInk}>
            {appendQualifiers(joinParts(table.areaName, table.period), table.qualifiers)}
          </PrintText>
        </View>
        {figure && (
          <View style={[layout.row, { gap: 2 * gap }]}>
            <PrintText
              testID="print-headline"
              size={headline.length > MAX_LARGE_HEADLINE_LENGTH ? 19 : 28}
              isBold
              color={printPalette.accent}
              style={styles.headline}
            >
              {headline}
            </PrintText>
            <PrintText size={13} style={layout.fill}>
              {endSentence(appendQualifiers(figure.statement, figure.qualifiers))}
            </PrintText>
          </View>
        )}
        <View style={[styles.body, { gap, paddingTop: gap }]}>{children}</View>
        <View style={[layout.row, styles.footer, { gap, paddingTop: gap, borderTopWidth: scale }]}>
          <PrintText size={11} color={printPalette.mutedInk} style={layout.fill}>
            {sourceLine}
          </PrintText>
          {notice !== undefined && (
            <PrintText size={13} isBold style={styles.notice}>
              {notice}
            </PrintText>
          )}
        </View>
      </PrintScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: printPalette.paper },
  headline: { maxWidth: '55%' },
  body: { flexGrow: 1, justifyContent: 'center' },
  footer: { borderTopColor: printPalette.rule },
  notice: { textTransform: 'uppercase' },
});
