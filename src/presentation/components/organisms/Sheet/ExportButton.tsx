import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../../hooks/App/useSheet';
import type { DataTable } from '../../../presenters/Common/Figure';
import { IconButton } from '../../atoms/Common/IconButton';
import type { PrintHeadline } from '../../molecules/Print/PrintPage';
import { layout } from '../../theme/layout';
import { ExportSheet } from './ExportSheet';

export interface ExportButtonProps {
  /** What is exported, for screen readers. */
  subject: string;
  sourceIds: readonly string[];
  getTable(): DataTable;
  renderImage(): ReactNode;
  /** The body of the print image. Without it, that style is not offered. */
  renderPrint?(): ReactNode;
  getPrintHeadline?(): PrintHeadline | null;
}

/** For the end of a row of text. */
export function ExportButton({
  subject,
  sourceIds,
  getTable,
  renderImage,
  renderPrint,
  getPrintHeadline,
}: ExportButtonProps): ReactElement {
  const { isOpen, openSheet, closeSheet } = useSheet();
  return (
    <View style={layout.rowEndButton}>
      <IconButton icon="share-outline" label={t`Share ${subject}`} onPress={openSheet} />
      {isOpen && (
        <ExportSheet
          table={getTable()}
          sourceIds={sourceIds}
          printBody={renderPrint?.()}
          getPrintHeadline={getPrintHeadline}
          onClose={closeSheet}
        >
          {renderImage()}
        </ExportSheet>
      )}
    </View>
  );
}
