import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CountryStorage } from '../../../../domain/gas/storageComparison';
import { getFlag } from '../../../../domain/places/areas';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName } from '../../../i18n/placeNames';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { formatFill, formatPoints } from '../../../presenters/Gas/gasLabels';
import { getTargetLabel } from '../../../presenters/Gas/targetStatus';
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
  const formatter = useFormatter();
  const { country, gasDay, gasInStorageTWh, pointsVsYearAgo, status } = storage;
  const name = getAreaName(country);
  const level = formatFill(storage.fullPct, formatter);
  const statusLabel = status ? getTargetLabel(status.level) : t`Not reported`;
  const details = joinParts(
    gasInStorageTWh !== null && `${formatter.formatTWh(gasInStorageTWh)} TWh`,
    pointsVsYearAgo !== null && formatPoints(pointsVsYearAgo, formatter),
    gasDay !== null && gasDay !== sharedGasDay && formatter.formatDate(gasDay, 'shortDate'),
    storage.isEstimate && getQualifierLabel('estimate'),
  );

  return (
    <Touchable
      testID={`storage-row-${country}`}
      label={[
        name,
        level,
        details,
        statusLabel,
        isSelected &&
          t({
            message: `shown above`,
            comment: "For screen readers: this country's cards are above the list",
          }),
      ]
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
        <AppText
          variant="footnote"
          color={TARGET_TONE_COLORS[status?.tone ?? 'neutral']}
          style={layout.shrink}
        >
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
