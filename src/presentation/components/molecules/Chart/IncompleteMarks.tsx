import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { palette } from '../../theme/palette';
import { listFlaggedRanges } from './chartGeometry';
import type { ChartLayout } from './chartLayout';
import { DASH_ARRAYS } from './linePatterns';
import { useChartInk } from './useChartInk';

interface Props {
  chartLayout: ChartLayout;
  flags: readonly boolean[];
}

export const INCOMPLETE_STYLE = { color: palette.grey, pattern: 'dashed' } as const;

/** The line stands clear of the highest value. */
const LINE_OFFSET = 5;

/** A shaded column under a dashed line for each run of flagged points. */
export function IncompleteMarks({ chartLayout: { plot, scales }, flags }: Props): ReactElement {
  const ink = useChartInk();
  const top = plot.top - LINE_OFFSET;
  const columns = listFlaggedRanges(flags).map(({ firstIndex, lastIndex }) => ({
    left: scales.x(firstIndex - 0.5),
    right: scales.x(lastIndex + 0.5),
  }));

  return (
    <>
      <Path
        d={columns
          .map(({ left, right }) => `M${left},${top}H${right}V${plot.bottom}H${left}Z`)
          .join('')}
        fill={ink.shade}
      />
      <Path
        testID="incomplete-marks"
        d={columns.map(({ left, right }) => `M${left},${top}H${right}`).join('')}
        stroke={INCOMPLETE_STYLE.color}
        strokeWidth={2}
        strokeDasharray={DASH_ARRAYS[INCOMPLETE_STYLE.pattern]}
      />
    </>
  );
}
