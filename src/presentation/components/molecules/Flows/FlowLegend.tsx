import Svg, { Line } from 'react-native-svg';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { LNG_AREA } from '../../../../domain/places/areas';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { getLineWidth, WIDEST_FLOWS } from '../../../map/flowScene';
import type { LineTone } from '../../../map/MapScene';
import { Icon } from '../../atoms/Common/Icon';
import { getLineDash, lineColors } from '../../theme/mapPalette';
import { palette } from '../../theme/palette';
import { Legend } from '../Common/Legend';

interface Props {
  kind: FlowKind;
}

const SAMPLE_LENGTH = 13;
const SAMPLE_HEIGHT = 8;

function renderLineSample(width: number, tone: LineTone, isPartial = false): ReactElement {
  return (
    <Svg width={SAMPLE_LENGTH} height={SAMPLE_HEIGHT}>
      <Line
        x2={SAMPLE_LENGTH}
        y1={SAMPLE_HEIGHT / 2}
        y2={SAMPLE_HEIGHT / 2}
        stroke={lineColors[tone]}
        strokeWidth={width}
        strokeDasharray={getLineDash({ tone, isPartial })}
      />
    </Svg>
  );
}

export function FlowLegend({ kind }: Props): ReactElement {
  const { formatAmount } = useFormatter();
  const largeFlow = WIDEST_FLOWS[kind];
  const smallFlow = largeFlow / 10;
  const entries = [
    {
      symbol: renderLineSample(getLineWidth(kind, smallFlow), 'plain'),
      text: formatAmount(smallFlow),
    },
    {
      symbol: renderLineSample(getLineWidth(kind, largeFlow), 'plain'),
      text: `${formatAmount(largeFlow)}+ ${kind === 'power' ? 'MW' : 'GWh/d'}`,
    },
    {
      symbol: renderLineSample(3, 'plain', true),
      text: t({
        message: 'Partial',
        comment: 'Map legend: hours or points of a border are missing',
      }),
    },
    { symbol: renderLineSample(2, 'missing'), text: t`No data` },
    { symbol: renderLineSample(3, 'import'), text: t`Imports` },
    { symbol: renderLineSample(3, 'export'), text: t`Exports` },
  ];
  if (kind === 'gas') {
    entries.push({
      symbol: <Icon name="boat" size={12} color={palette.textMuted} />,
      text: getAreaName(LNG_AREA),
    });
  }
  return <Legend isCompact entries={entries} />;
}
