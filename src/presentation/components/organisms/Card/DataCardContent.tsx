import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../../hooks/App/useSheet';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import type { DataTable, Figure } from '../../../presenters/Common/Figure';
import { DelayedTag } from '../../atoms/Common/DelayedTag';
import { IconButton } from '../../atoms/Common/IconButton';
import { CardFooter } from '../../molecules/Card/CardFooter';
import { CardHeader } from '../../molecules/Card/CardHeader';
import { CardPlaceholder } from '../../molecules/Card/CardPlaceholder';
import { QueryFailure } from '../../molecules/Card/QueryFailure';
import type { PrintHeadline } from '../../molecules/Print/PrintPage';
import { spacing } from '../../theme/metrics';
import { ExplainSheet } from '../Sheet/ExplainSheet';
import { ExportSheet } from '../Sheet/ExportSheet';
import { ShareSentenceButton } from '../Sheet/ShareSentenceButton';

export interface DataCardContentProps<Result> {
  title: string;
  /** The queries that the card depends on. Their state and their sources become the card's. */
  queries: readonly QueryResult[];
  /**
   * Works out what the card shows, or null if the rows hold nothing to show. The body, the footer,
   * the explanation and the export all receive this one result. Memoise it where it is costly.
   */
  getResult(): Result | null;
  children(result: Result): ReactNode;
  /** Shown in every state and left out of the exported image, such as a picker. */
  controls?: ReactNode;
  /** The data's own time and any note. The sources are appended. */
  getFooter(result: Result): string;
  /** Called only while the explanation is open. */
  getFigure?(result: Result): Figure | null;
  /** Hides the explanation's button for a result for which `getFigure` gives null. */
  hasFigure?(result: Result): boolean;
  /** Gives a card without `getTable` a button that shares the figure's sentence. */
  sharesSentence?: boolean;
  /** Called only while the export is open. */
  getTable?(result: Result): DataTable;
  /** The body of the exported image, where `children` holds controls. */
  renderImage?(result: Result): ReactNode;
  /** The body of the print image, where that of the exported image is not drawn with the chart kit. */
  renderPrint?(result: Result): ReactNode;
  /** What the print image leads with, where that is not the result of `getFigure`. */
  getPrintHeadline?(result: Result): PrintHeadline | null;
  /** Says why there is nothing to show. */
  emptyMessage: string;
  /** The height of body and footer, so that the layout stays still while loading. */
  skeletonHeight: number;
  /** Narrows the credit, where a response also draws on sources that this card does not use. */
  usedSourceIds?: readonly string[];
  /** The credit of the exports, where they use fewer sources than the card. */
  exportSourceIds?: readonly string[];
  /** Makes the whole card open a screen. */
  onOpen?(): void;
}

export function DataCardContent<Result>(props: DataCardContentProps<Result>): ReactElement {
  const { title, queries, getResult, getFigure, getTable, onOpen } = props;
  const subject = title;
  const explainSheet = useSheet();
  const exportSheet = useSheet();
  const result = useMemo(() => getResult(), [getResult]);
  const openButton = onOpen && (
    <IconButton
      icon="chevron-forward"
      label={t({ message: `Open ${subject}`, comment: 'Button; subject is the title of a card' })}
      onPress={onOpen}
    />
  );

  if (result === null) {
    return (
      <>
        <CardHeader title={title}>{openButton}</CardHeader>
        {props.controls}
        <CardPlaceholder
          subject={title}
          queries={queries}
          emptyMessage={props.emptyMessage}
          skeletonHeight={props.skeletonHeight}
        />
      </>
    );
  }

  const figure = explainSheet.isOpen && getFigure?.(result);
  const sourceIds = [...new Set(queries.flatMap((query) => query.sourceIds))].filter(
    (id) => props.usedSourceIds?.includes(id) ?? true,
  );
  const isExplained = getFigure !== undefined && (props.hasFigure?.(result) ?? true);
  const explanation = isExplained
    ? { label: t`Explain ${subject}`, onPress: explainSheet.openSheet }
    : undefined;
  const renderImage = props.renderImage ?? props.children;

  return (
    <>
      <CardHeader title={title}>
        {getTable && (
          <IconButton
            icon="share-outline"
            label={t`Share ${subject}`}
            onPress={exportSheet.openSheet}
          />
        )}
        {props.sharesSentence && isExplained && (
          <ShareSentenceButton
            subject={title}
            sourceIds={sourceIds}
            getFigure={() => getFigure(result)}
          />
        )}
        {openButton ??
          (explanation && <IconButton icon="information-circle-outline" {...explanation} />)}
      </CardHeader>
      {props.controls}
      <View style={styles.body}>
        {props.children(result)}
        {queries.some((query) => query.isDelayed) && <DelayedTag />}
        <QueryFailure subject={title} queries={queries} />
      </View>
      <CardFooter
        note={props.getFooter(result)}
        sourceNames={formatSourceNames(sourceIds)}
        explanation={onOpen && explanation}
      />
      {figure && (
        <ExplainSheet figure={figure} sourceIds={sourceIds} onClose={explainSheet.closeSheet} />
      )}
      {exportSheet.isOpen && getTable && (
        <ExportSheet
          table={getTable(result)}
          sourceIds={props.exportSourceIds ?? sourceIds}
          printBody={(props.renderPrint ?? renderImage)(result)}
          getPrintHeadline={() => (props.getPrintHeadline ?? getFigure)?.(result) ?? null}
          onClose={exportSheet.closeSheet}
        >
          {renderImage(result)}
        </ExportSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.sm },
});
