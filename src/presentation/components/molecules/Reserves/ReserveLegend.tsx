import type { ReactElement } from 'react';
import type { ReserveLayer } from '../../../../domain/reserves/Reserve';
import type { MarkerAppearance } from '../../../map/MapScene';
import { MarkerSymbol } from '../../atoms/Map/MarkerSymbol';
import { Legend } from '../Common/Legend';

interface Props {
  layer: ReserveLayer;
}

const SAMPLES: Record<ReserveLayer, [text: string, marker: MarkerAppearance][]> = {
  gas: [['Ring shows fill, size shows capacity', { shape: 'storage', radius: 8, fillPct: 70 }]],
  oil: [
    ['Terminal', { shape: 'terminal', radius: 8 }],
    ['National stock', { shape: 'oil-stock', radius: 8 }],
  ],
  coal: [['Stock in thousand tonnes', { shape: 'coal-stock', radius: 8 }]],
};

export function ReserveLegend({ layer }: Props): ReactElement {
  const entries = SAMPLES[layer].map(([text, marker]) => ({
    text,
    symbol: <MarkerSymbol marker={marker} />,
  }));
  return <Legend isCompact entries={entries} />;
}
