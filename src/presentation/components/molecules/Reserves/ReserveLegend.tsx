import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { ReserveLayer } from '../../../../domain/reserves/Reserve';
import type { MarkerAppearance } from '../../../map/MapScene';
import { MarkerSymbol } from '../../atoms/Map/MarkerSymbol';
import { Legend } from '../Common/Legend';
import { translate } from '../../../i18n/translate';

interface Props {
  layer: ReserveLayer;
}

const SAMPLES: Record<ReserveLayer, [label: MessageDescriptor, marker: MarkerAppearance][]> = {
  gas: [[msg`Ring shows fill, size shows capacity`, { shape: 'storage', radius: 8, fillPct: 70 }]],
  oil: [
    [msg({ message: 'Terminal', comment: 'An oil port' }), { shape: 'terminal', radius: 8 }],
    [msg`National stock`, { shape: 'oil-stock', radius: 8 }],
  ],
  coal: [[msg`Stock in thousand tonnes`, { shape: 'coal-stock', radius: 8 }]],
};

export function ReserveLegend({ layer }: Props): ReactElement {
  const entries = SAMPLES[layer].map(([label, marker]) => ({
    text: translate(label),
    symbol: <MarkerSymbol marker={marker} />,
  }));
  return <Legend isCompact entries={entries} />;
}
