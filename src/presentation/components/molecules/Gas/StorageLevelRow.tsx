import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName, hasGasStorage } from '../../../../domain/places/areas';
import { describeFillGap, formatFill, type GasFill } from '../../../../domain/gas/gasFill';
import { NO_STORAGE_STATUS } from '../../../../domain/gas/storageTarget';
import { AppText } from '../../atoms/Common/AppText';
import { Tag } from '../../atoms/Common/Tag';
import { FillBar } from '../../atoms/Gas/FillBar';
import { layout } from '../../theme/layout';

interface Props {
  area: string;
  fill: GasFill | null;
  hasMarkerLabels?: boolean;
}

/** The level moves to a line of its own when the name cannot have this width. */
const MIN_NAME_WIDTH = 96;

function getFillNote({ pointsVsYearAgo, estimated }: GasFill): string {
  return joinParts(
    pointsVsYearAgo !== null && describeFillGap(pointsVsYearAgo, 'last year'),
    estimated && 'estimate',
  );
}

export function StorageLevelRow({ area, fill, hasMarkerLabels }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const name = <AppText variant="bodyStrong">{getAreaName(area)}</AppText>;
  if (!hasGasStorage(area)) {
    return (
      <View accessible style={layout.spreadRow}>
        {name}
        <Tag text={NO_STORAGE_STATUS.label} />
      </View>
    );
  }
  const fullPct = fill?.fullPct ?? null;
  return (
    <View accessible style={styles.level}>
      <View style={layout.spreadRow}>
        <View style={[styles.caption, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          {name}
          {fill && <AppText variant="footnote">{getFillNote(fill)}</AppText>}
        </View>
        <AppText variant="heading">{formatFill(fullPct)}</AppText>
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
