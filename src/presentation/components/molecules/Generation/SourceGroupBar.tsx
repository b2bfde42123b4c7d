import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { GroupShare, SourceGroup } from '../../../../domain/generation/sourceGroups';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import {
  formatGroupShare,
  formatNamedGroupShare,
} from '../../../presenters/Generation/sourceGroupFigures';
import { getSourceName } from '../../../presenters/Generation/sourceNames';
import { ShareBar } from '../../atoms/Common/ShareBar';
import { palette, sourceColors } from '../../theme/palette';
import { StatRow } from '../Chart/StatRow';
import { PrintBarList } from '../Print/PrintBarList';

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
  if (useIsPrinting()) {
    return (
      <PrintBarList
        unit={isIncomplete ? t`% of reported generation` : t`% of generation`}
        bars={groups.map((share) => ({
          name: getSourceName(share.group),
          value: share.sharePct,
          valueText: formatGroupShare(share, formatter),
          isHighlighted: share.group === 'renewable',
        }))}
      />
    );
  }

  const stats = groups.map((share) => ({
    label: getSourceName(share.group),
    value: formatGroupShare(share, formatter),
    color: GROUP_COLORS[share.group],
  }));
  const drawnGroups = groups.filter(({ sharePct }) => sharePct !== null && sharePct > 0);
  const shares = drawnGroups.map((share) => formatNamedGroupShare(share, formatter)).join(', ');

  return (
    <>
      <ShareBar
        label={isIncomplete ? t`Reported generation is ${shares}.` : t`Generation is ${shares}.`}
        segments={drawnGroups.map(({ group, sharePct }) => ({
          color: GROUP_COLORS[group],
          sharePct,
        }))}
      />
      <StatRow stats={stats} hasTwoColumns={width < SINGLE_ROW_WIDTH * fontScale} />
    </>
  );
}
