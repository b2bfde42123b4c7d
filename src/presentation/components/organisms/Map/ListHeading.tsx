import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DataTable } from '../../../../domain/figures/Figure';
import { AppText } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExportSheet } from '../Sheet/ExportSheet';

interface Props {
  title: string;
  sourceIds: readonly string[];
  getTable(): DataTable;
  renderImage(): ReactNode;
}

/** The heading of a map's list, with the button that exports the list. */
export function ListHeading({ title, sourceIds, getTable, renderImage }: Props): ReactElement {
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <View style={[layout.row, styles.heading]}>
      <AppText role="heading" variant="labelStrong" color={palette.textSoft} style={layout.fill}>
        {title}
      </AppText>
      <IconButton icon="share-outline" label="Share list" onPress={() => setIsExportOpen(true)} />
      {isExportOpen && (
        <ExportSheet
          table={getTable()}
          sourceIds={sourceIds}
          onClose={() => setIsExportOpen(false)}
        >
          {renderImage()}
        </ExportSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    zIndex: 1,
    paddingLeft: spacing.xs,
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
  },
});
