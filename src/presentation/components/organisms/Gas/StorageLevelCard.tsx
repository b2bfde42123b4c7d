import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNewestFill, type GasFill } from '../../../../domain/gas/gasFill';
import { getFillStatus } from '../../../../domain/gas/gasHistory';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import type { Formatter } from '../../../i18n/Formatter';
import { getNoStorageMessage } from '../../../messages';
import { describeGasFill } from '../../../presenters/Gas/gasFigures';
import { tabulateGasFill } from '../../../presenters/Gas/storageFigures';
import { formatTargetNote } from '../../../presenters/Gas/targetStatus';
import { AppText } from '../../atoms/Common/AppText';
import { TargetChip } from '../../atoms/Gas/TargetChip';
import { FillGauge } from '../../molecules/Gas/FillGauge';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

function formatVolumes(fill: GasFill, formatter: Formatter): string {
  const stored = formatter.formatTWh(fill.gasInStorageTWh);
  const capacity = formatter.formatTWh(fill.workingGasVolumeTWh);
  return t`${stored} of ${capacity} TWh`;
}

export function StorageLevelCard({ area, recent, history }: AreaGas): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { rows } = recent;
  const getResult = useCallback(() => {
    const fill = getNewestFill(rows);
    return fill && { fill, status: getFillStatus(fill, history) };
  }, [rows, history]);

  return (
    <DataCard
      id="storage-level"
      isLead
      title={t`Storage level`}
      queries={[recent]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={getNoStorageMessage(area)}
      skeletonHeight={211}
      getResult={getResult}
      getFooter={({ fill }) => formatGasFooter(fill.gasDay, fill.estimated, nowMs, formatter)}
      getFigure={({ fill }) => describeGasFill(fill, formatter)}
      getTable={({ fill, status }) => tabulateGasFill(fill, status, formatter)}
    >
      {({ fill, status }) => (
        <View style={styles.level}>
          <FillGauge fullPct={fill.fullPct} />
          <AppText variant="subtitle" color={palette.textSoft} style={layout.centeredText}>
            {formatVolumes(fill, formatter)}
          </AppText>
          <TargetChip status={status} />
          {status.note !== null && (
            <AppText variant="footnote" style={[layout.centeredText, styles.note]}>
              {formatTargetNote(status.note, formatter)}
            </AppText>
          )}
        </View>
      )}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  level: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  note: { paddingHorizontal: spacing.lg },
});
