import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DataTable } from '../../../presenters/Common/Figure';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { ExportSheet } from './ExportSheet';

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
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={layout.rowEndButton}>
      <IconButton icon="share-outline" label={`Share ${subject}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ExportSheet table={getTable()} sourceIds={sourceIds} onClose={() => setIsOpen(false)}>
          {renderImage()}
        </ExportSheet>
      )}
    </View>
  );
}
