import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeGasFill } from '../../../presenters/Gas/gasFigures';
import { tabulateGasFill } from '../../../presenters/Gas/storageFigures';
import { formatTWh } from '../../../../domain/format/numbers';
import { getNewestFill } from '../../../../domain/gas/gasFill';
import { getFillStatus } from '../../../../domain/gas/gasHistory';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { getNoStorageMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { TargetChip } from '../../atoms/Gas/TargetChip';
import { FillGauge } from '../../molecules/Gas/FillGauge';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

export function StorageLevelCard({ area, recent, history }: AreaGas): ReactElement {
  const time = useDeviceTime();
  const { rows } = recent;
  const getResult = useCallback(() => {
    const fill = getNewestFill(rows);
    return fill && { fill, status: getFillStatus(fill, history) };
  }, [rows, history]);

  return (
    <DataCard
      id="storage-level"
      isLead
      title="Storage level"
      queries={[recent]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={getNoStorageMessage(area)}
      skeletonHeight={211}
      getResult={getResult}
      getFooter={({ fill }) => formatGasFooter(fill.gasDay, fill.estimated, time)}
      getFigure={({ fill }) => describeGasFill(fill)}
      getTable={({ fill, status }) => tabulateGasFill(fill, status)}
    >
      {({ fill, status }) => (
        <View style={styles.level}>
          <FillGauge fullPct={fill.fullPct} />
          <AppText variant="subtitle" color={palette.textSoft} style={layout.centeredText}>
            {formatTWh(fill.gasInStorageTWh)} of {formatTWh(fill.workingGasVolumeTWh)} TWh
          </AppText>
          <TargetChip status={status} />
          {status.note !== null && (
            <AppText variant="footnote" style={[layout.centeredText, styles.note]}>
              {status.note}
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
