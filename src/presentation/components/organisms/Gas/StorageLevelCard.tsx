import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GasFill } from '../../../../domain/gas/gasFill';
import { getStorageSummary, type StorageSummary } from '../../../../domain/gas/storageSummary';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import type { Formatter } from '../../../i18n/Formatter';
import { joinParts } from '../../../i18n/joinParts';
import { getNoStorageMessage } from '../../../messages';
import { describeGasFill } from '../../../presenters/Gas/gasFigures';
import { tabulateStorageSummary } from '../../../presenters/Gas/storageFigures';
import { formatTargetNote } from '../../../presenters/Gas/targetStatus';
import { AppText } from '../../atoms/Common/AppText';
import { TextPlaceholder } from '../../atoms/Common/TextPlaceholder';
import { TargetChip } from '../../atoms/Gas/TargetChip';
import { FillGauge } from '../../molecules/Gas/FillGauge';
import { StorageLevelPrint } from '../../molecules/Gas/StorageLevelPrint';
import { StorageVerdict } from '../../molecules/Gas/StorageVerdict';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';
import { StorageSummaryTable } from './StorageSummaryTable';

function formatVolumes(fill: GasFill, formatter: Formatter): string {
  const stored = formatter.formatTWh(fill.gasInStorageTWh);
  const capacity = formatter.formatTWh(fill.workingGasVolumeTWh);
  return t`${stored} of ${capacity} TWh`;
}

export function StorageLevelCard({ area, recent, past, history }: AreaGas): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { rows } = recent;
  const getResult = useCallback(() => getStorageSummary(rows, history), [rows, history]);

  function renderSummary(
    summary: StorageSummary,
    { isInteractive }: { isInteractive: boolean },
  ): ReactElement {
    const { fill, status, verdict } = summary;
    return (
      <>
        {verdict && <StorageVerdict verdict={verdict} gasDay={fill.gasDay} />}
        {past.isLoading && <TextPlaceholder width={220} height={24} />}
        <View style={layout.centered}>
          <FillGauge fullPct={fill.fullPct} />
        </View>
        <View style={styles.target}>
          <TargetChip status={status} />
          {status.note !== null && (
            <AppText variant="footnote" style={[layout.centeredText, layout.shrink]}>
              {formatTargetNote(status.note, formatter)}
            </AppText>
          )}
        </View>
        <StorageSummaryTable
          summary={summary}
          sourceIds={recent.sourceIds}
          isHistoryLoading={past.isLoading}
          isInteractive={isInteractive}
        />
      </>
    );
  }

  return (
    <DataCard
      id="storage-level"
      isLead
      title={t`Storage level`}
      queries={[recent]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={getNoStorageMessage(area)}
      skeletonHeight={412}
      getResult={getResult}
      getFooter={({ fill }) =>
        joinParts(
          formatGasFooter(fill.gasDay, fill.estimated, nowMs, formatter),
          formatVolumes(fill, formatter),
        )
      }
      getFigure={({ fill }) => describeGasFill(fill, formatter)}
      getTable={(summary) => tabulateStorageSummary(summary, formatter)}
      renderPrint={(summary) => (
        <StorageLevelPrint summary={summary} sourceIds={recent.sourceIds} />
      )}
      renderImage={(summary) => renderSummary(summary, { isInteractive: false })}
    >
      {(summary) => renderSummary(summary, { isInteractive: true })}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginVertical: spacing.xs,
  },
});
