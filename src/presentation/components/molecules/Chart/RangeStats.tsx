import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StatRow, type Stat } from './StatRow';

export type StatValue = Pick<Stat, 'value' | 'detail'>;

type Props = Record<'lowest' | 'average' | 'highest', StatValue>;

/** The lowest, average and highest value of a chart. */
export function RangeStats({ lowest, average, highest }: Props): ReactElement {
  return (
    <StatRow
      stats={[
        {
          ...lowest,
          id: 'lowest',
          label: t({ message: 'Lowest', comment: 'Value. Keep it short' }),
        },
        {
          ...average,
          id: 'average',
          label: t({ message: 'Average', comment: 'Value. Keep it short' }),
        },
        {
          ...highest,
          id: 'highest',
          label: t({ message: 'Highest', comment: 'Value. Keep it short' }),
        },
      ]}
    />
  );
}
