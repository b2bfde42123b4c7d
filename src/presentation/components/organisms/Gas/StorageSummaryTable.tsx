import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StorageSummary } from '../../../../domain/gas/storageSummary';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { MISSING } from '../../../i18n/numberFormatter';
import {
  listStorageSummaryRows,
  type StorageSummaryRow,
} from '../../../presenters/Gas/storageSummaryRows';
import { AppText } from '../../atoms/Common/AppText';
import { RowLabel } from '../../atoms/Common/RowLabel';
import { TextPlaceholder } from '../../atoms/Common/TextPlaceholder';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExplainedContent } from '../Sheet/ExplainedContent';
import { STORAGE_SOURCE_IDS } from './gasFooter';

interface Props {
  summary: StorageSummary;
  /** Those of the gas response, which include the source of consumption. */
  sourceIds: readonly string[];
  isHistoryLoading: boolean;
  /** False in an exported image. */
  isInteractive: boolean;
}

export function StorageSummaryTable({
  summary,
  sourceIds,
  isHistoryLoading,
  isInteractive,
}: Props): ReactElement {
  const formatter = useFormatter();
  const storageSourceIds = sourceIds.filter((id) => STORAGE_SOURCE_IDS.includes(id));
  const consumptionSourceIds = sourceIds.filter((id) => !STORAGE_SOURCE_IDS.includes(id));

  function renderContent({ id, label, value, note }: StorageSummaryRow): ReactElement {
    const isLoading = isHistoryLoading && value === MISSING && id !== 'days-of-supply';
    return (
      <>
        <View style={layout.spreadRow}>
          <RowLabel text={label} variant="label" color={palette.textSoft} />
          {isLoading ? (
            <TextPlaceholder width={72} height={18} />
          ) : (
            <AppText variant="bodyStrong" style={layout.shrink}>
              {value}
            </AppText>
          )}
        </View>
        {note !== undefined && <AppText variant="footnote">{note}</AppText>}
      </>
    );
  }

  return (
    <View style={styles.table}>
      {listStorageSummaryRows(summary, consumptionSourceIds, formatter).map((row, index) => (
        <View key={row.id} testID={`stat-${row.id}`} style={index > 0 && styles.separated}>
          {isInteractive && row.getFigure ? (
            <ExplainedContent
              subject={row.label}
              text={joinParts(row.value, row.note)}
              sourceIds={row.id === 'days-of-supply' ? sourceIds : storageSourceIds}
              getFigure={row.getFigure}
              style={styles.row}
            >
              {renderContent(row)}
            </ExplainedContent>
          ) : (
            <View accessible style={styles.row}>
              {renderContent(row)}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.md, borderRadius: radii.row, backgroundColor: palette.inset },
  row: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
  separated: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
