import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/App/useServices';
import { useSharing } from '../../../hooks/App/useSharing';
import { joinParts } from '../../../i18n/joinParts';
import { formatSourceLine } from '../../../presenters/Common/attribution';
import type { DataTable } from '../../../presenters/Common/Figure';
import {
  formatTableCsv,
  getTableFileName,
  listTableCreditNames,
} from '../../../presenters/Common/tableExport';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { CardSurface } from '../../atoms/Common/CardSurface';
import { ShareStatus } from '../../atoms/Sheet/ShareStatus';
import { QualifierTags } from '../../molecules/Common/QualifierTags';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { PrintPage, type PrintHeadline } from '../../molecules/Print/PrintPage';
import { PrintPreview } from '../../molecules/Print/PrintPreview';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Sheet } from './Sheet';

interface Props {
  table: DataTable;
  sourceIds: readonly string[];
  /** The chart or ranking, as it appears in the image. */
  children: ReactNode;
  /** The same in the print image. Without it, that style is not offered. */
  printBody?: ReactNode;
  getPrintHeadline?(): PrintHeadline | null;
  onClose(): void;
}

type ImageStyle = 'screen' | 'print';

function listStyleOptions(): ChoiceOption<ImageStyle>[] {
  return [
    {
      value: 'screen',
      title: t({ message: 'For screens', comment: 'The dark style of a shared image' }),
    },
    {
      value: 'print',
      title: t({
        message: 'For print',
        comment: 'The white style of a shared image, for newspapers',
      }),
    },
  ];
}

/** Shares a chart or a ranking as CSV, or as the image that it previews. */
export function ExportSheet({
  table,
  sourceIds,
  children,
  printBody,
  getPrintHeadline,
  onClose,
}: Props): ReactElement {
  const { notice } = useServices();
  const { statusMessage, runShare } = useSharing();
  const imageRef = useRef<View>(null);
  const [imageStyle, setImageStyle] = useState<ImageStyle>('screen');
  const isPrint = imageStyle === 'print';
  const sourceLine = formatSourceLine(listTableCreditNames(table, sourceIds));
  const attribution = { sourceIds, notice };
  const fileName = getTableFileName(table, attribution);

  function shareCsv(): void {
    void runShare((port) => port.shareCsv(`${fileName}.csv`, formatTableCsv(table, attribution)));
  }

  function shareImage(): void {
    const view = imageRef.current;
    if (!view) return;
    void runShare((port) =>
      isPrint
        ? port.shareLargeImage(`${fileName}-print.png`, view)
        : port.shareImage(`${fileName}.png`, view),
    );
  }

  return (
    <Sheet
      title={t({
        message: 'Share',
        context: 'verb',
        comment: 'Title of the sheet that sends a chart to another app',
      })}
      onClose={onClose}
    >
      <View style={styles.actions}>
        <View style={styles.buttons}>
          <ActionButton
            isPrimary
            icon="image-outline"
            title={t`Image`}
            label={t`Share image`}
            onPress={shareImage}
          />
          <ActionButton
            isPrimary
            icon="grid-outline"
            title="CSV"
            label={t`Share CSV`}
            onPress={shareCsv}
          />
        </View>
        <ShareStatus message={statusMessage} />
      </View>
      {printBody !== undefined && (
        <SegmentedControl
          label={t`Image style`}
          options={listStyleOptions()}
          value={imageStyle}
          onChange={setImageStyle}
        />
      )}
      {isPrint ? (
        <PrintPreview>
          <PrintPage
            ref={imageRef}
            table={table}
            figure={getPrintHeadline?.()}
            sourceLine={sourceLine}
            notice={notice}
          >
            {printBody}
          </PrintPage>
        </PrintPreview>
      ) : (
        // Android would otherwise optimise this view away, leaving nothing to capture.
        <View ref={imageRef} collapsable={false} testID="export-image">
          <CardSurface style={styles.image}>
            {notice !== undefined && (
              <AppText variant="overline" color={palette.amber}>
                {notice}
              </AppText>
            )}
            <View>
              <AppText variant="heading">{table.title}</AppText>
              <AppText variant="label" color={palette.textSoft}>
                {joinParts(table.areaName, table.period)}
              </AppText>
            </View>
            <QualifierTags qualifiers={table.qualifiers} />
            {children}
            <AppText variant="footnote">{sourceLine}</AppText>
          </CardSurface>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  image: { borderRadius: radii.row, pointerEvents: 'none' },
});
