import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  formatGroupShare,
  formatNamedGroupShare,
} from '../../../presenters/Generation/sourceGroupFigures';
import type { GroupShare, SourceGroup } from '../../../../domain/generation/sourceGroups';
import { radii, spacing } from '../../theme/metrics';
import { palette, sourceColors } from '../../theme/palette';
import { StatRow } from '../Chart/StatRow';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getSourceName } from '../../../presenters/Generation/sourceNames';

interface Props {
  groups: readonly GroupShare[];
  isIncomplete: boolean;
}

const GROUP_COLORS: Record<SourceGroup, string> = {
  renewable: palette.green,
  nuclear: sourceColors.nuclear,
  fossil: sourceColors.gas,
  other: palette.grey,
};

/** Below this screen width the four figures stand in two columns. */
const SINGLE_ROW_WIDTH = 360;

export function SourceGroupBar({ groups, isIncomplete }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const formatter = useFormatter();
  const stats = groups.map((share) => ({
    label: getSourceName(share.group),
    value: formatGroupShare(share, formatter),
    color: GROUP_COLORS[share.group],
  }));
  const drawnGroups = groups.filter(({ sharePct }) => sharePct !== null && sharePct > 0);
  const shares = drawnGroups.map((share) => formatNamedGroupShare(share, formatter)).join(', ');

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={
          isIncomplete ? t`Reported generation is ${shares}.` : t`Generation is ${shares}.`
        }
        style={styles.bar}
      >
        {drawnGroups.map(({ group, sharePct }) => (
          <View key={group} style={{ flexGrow: sharePct!, backgroundColor: GROUP_COLORS[group] }} />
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
