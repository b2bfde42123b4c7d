import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { DataTable } from '../../../presenters/Common/Figure';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { ExportSheet } from './ExportSheet';
import { useSheet } from '../../../hooks/App/useSheet';

export interface ExportButtonProps {
  /** What is exported, for screen readers. */
  subject: string;
  sourceIds: readonly string[];
  getTable(): DataTable;
  renderImage(): ReactNode;
}

/** For the end of a row of text. */
export function ExportButton({
  subject,
  sourceIds,
  getTable,
  renderImage,
}: ExportButtonProps): ReactElement {
  const { isOpen, openSheet, closeSheet } = useSheet();
  return (
    <View style={layout.rowEndButton}>
      <IconButton icon="share-outline" label={t`Share ${subject}`} onPress={openSheet} />
      {isOpen && (
        <ExportSheet table={getTable()} sourceIds={sourceIds} onClose={closeSheet}>
          {renderImage()}
        </ExportSheet>
      )}
    </View>
  );
}
