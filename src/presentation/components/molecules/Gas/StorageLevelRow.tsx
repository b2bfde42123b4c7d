import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GasFill } from '../../../../domain/gas/gasFill';
import { hasGasStorage } from '../../../../domain/places/areas';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { Formatter } from '../../../i18n/Formatter';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName } from '../../../i18n/placeNames';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { formatYearGapNote } from '../../../presenters/Gas/fillGaps';
import { formatFill } from '../../../presenters/Gas/gasLabels';
import { getTargetLabel } from '../../../presenters/Gas/targetStatus';
import { AppText } from '../../atoms/Common/AppText';
import { Tag } from '../../atoms/Common/Tag';
import { TextPlaceholder } from '../../atoms/Common/TextPlaceholder';
import { FillBar } from '../../atoms/Gas/FillBar';
import { layout } from '../../theme/layout';

interface Props {
  area: string;
  fill: GasFill | null;
  isLoading: boolean;
  hasMarkerLabels?: boolean;
}

/** The level moves to a line of its own when the name cannot have this width. */
const MIN_NAME_WIDTH = 96;

function getFillNote({ pointsVsYearAgo, estimated }: GasFill, formatter: Formatter): string {
  return joinParts(
    pointsVsYearAgo !== null && formatYearGapNote(pointsVsYearAgo, formatter),
    estimated && getQualifierLabel('estimate'),
  );
}

export function StorageLevelRow({ area, fill, isLoading, hasMarkerLabels }: Props): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const name = <AppText variant="bodyStrong">{getAreaName(area)}</AppText>;
  if (!hasGasStorage(area)) {
    return (
      <View accessible style={layout.spreadRow}>
        {name}
        <Tag text={getTargetLabel('no-storage')} />
      </View>
    );
  }
  const fullPct = fill?.fullPct ?? null;
  return (
    <View accessible style={styles.level}>
      <View style={layout.spreadRow}>
        <View style={[styles.caption, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          {name}
          {fill && <AppText variant="footnote">{getFillNote(fill, formatter)}</AppText>}
        </View>
        {isLoading ? (
          <TextPlaceholder width={60} height={24} />
        ) : (
          <AppText variant="heading">{formatFill(fullPct, formatter)}</AppText>
        )}
      </View>
      <FillBar fullPct={fullPct} hasMarkerLabels={hasMarkerLabels} />
    </View>
  );
}

const styles = StyleSheet.create({
  level: { gap: 2 },
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
