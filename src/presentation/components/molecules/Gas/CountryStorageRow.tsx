import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSigned, formatTWh } from '../../../../domain/format/numbers';
import { joinParts } from '../../../i18n/joinParts';
import { formatDate } from '../../../../domain/format/times';
import { getAreaName, getFlag } from '../../../../domain/places/areas';
import { formatFill } from '../../../../domain/gas/gasFill';
import type { CountryStorage } from '../../../../domain/gas/storageComparison';
import { AppText } from '../../atoms/Common/AppText';
import { MeterBar } from '../../atoms/Common/MeterBar';
import { Touchable } from '../../atoms/Common/Touchable';
import { TARGET_TONE_COLORS } from '../../atoms/Gas/TargetChip';
import { layout } from '../../theme/layout';
import { radii } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  storage: CountryStorage;
  /** The list's gas day. A country on another day shows its own. */
  sharedGasDay: string;
  isSelected: boolean;
  onSelect(country: string): void;
}

export const CountryStorageRow = memo(function CountryStorageRow({
  storage,
  sharedGasDay,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { country, gasDay, gasInStorageTWh, pointsVsYearAgo, status } = storage;
  const name = getAreaName(country);
  const level = formatFill(storage.fullPct);
  const statusLabel = status?.label ?? 'Not reported';
  const details = joinParts(
    gasInStorageTWh !== null && `${formatTWh(gasInStorageTWh)} TWh`,
    pointsVsYearAgo !== null && `${formatSigned(pointsVsYearAgo, 1)} points`,
    gasDay !== null && gasDay !== sharedGasDay && formatDate(gasDay, 'D MMM YYYY'),
    storage.isEstimate && 'estimate',
  );

  return (
    <Touchable
      testID={`storage-row-${country}`}
      label={[name, level, details, statusLabel, isSelected && 'shown above']
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(country)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={layout.spreadRow}>
        <AppText variant="bodyStrong" style={layout.shrink}>
          {`${getFlag(country)}  ${name}`}
        </AppText>
        <AppText variant="bodyStrong">{level}</AppText>
      </View>
      <MeterBar fraction={storage.fullPct === null ? null : storage.fullPct / 100} height={4} />
      <View style={layout.spreadRow}>
        <AppText variant="footnote" style={layout.shrink}>
          {details}
        </AppText>
        <AppText variant="footnote" color={TARGET_TONE_COLORS[status?.tone ?? 'neutral']}>
          {statusLabel}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: 5,
    marginHorizontal: -10,
    padding: 9,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.row,
  },
  selectedRow: { borderColor: palette.accent, backgroundColor: palette.inset },
});
