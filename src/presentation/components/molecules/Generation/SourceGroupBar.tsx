import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatGroupShare } from '../../../presenters/Generation/sourceGroupFigures';
import type { GroupShare, SourceGroupName } from '../../../../domain/generation/sourceGroups';
import { radii, spacing } from '../../theme/metrics';
import { palette, sourceColors } from '../../theme/palette';
import { StatRow } from '../Chart/StatRow';

interface Props {
  groups: readonly GroupShare[];
}

const GROUP_COLORS: Record<SourceGroupName, string> = {
  Renewable: palette.green,
  Nuclear: sourceColors.nuclear,
  Fossil: sourceColors.gas,
  Other: palette.grey,
};

/** Below this screen width the four figures stand in two columns. */
const SINGLE_ROW_WIDTH = 360;

export function SourceGroupBar({ groups }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const stats = groups.map((group) => ({
    label: group.name,
    value: formatGroupShare(group),
    color: GROUP_COLORS[group.name],
  }));
  const drawnGroups = groups.filter(({ sharePct }) => sharePct !== null && sharePct > 0);
  const shares = drawnGroups.map(
    (group) => `${formatGroupShare(group)} ${group.name.toLowerCase()}`,
  );

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Generation is ${shares.join(', ')}.`}
        style={styles.bar}
      >
        {drawnGroups.map(({ name, sharePct }) => (
          <View key={name} style={{ flexGrow: sharePct!, backgroundColor: GROUP_COLORS[name] }} />
        ))}
      </View>
      <StatRow stats={stats} hasTwoColumns={width < SINGLE_ROW_WIDTH * fontScale} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 18,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
