import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReserveLayer } from '../../../../domain/reserves/Reserve';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { translate } from '../../../i18n/translate';
import type { MarkerAppearance } from '../../../map/MapScene';
import { COAL_CLASS_LIMITS } from '../../../map/reserveScene';
import { AppText } from '../../atoms/Common/AppText';
import { MarkerSymbol } from '../../atoms/Map/MarkerSymbol';
import { COAL_SHADES } from '../../theme/mapPalette';
import { palette } from '../../theme/palette';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { Legend } from '../Common/Legend';

interface Props {
  layer: ReserveLayer;
}

const SAMPLES: Record<
  Exclude<ReserveLayer, 'coal'>,
  [label: MessageDescriptor, marker: MarkerAppearance][]
> = {
  gas: [[msg`Ring shows fill, size shows capacity`, { shape: 'storage', radius: 8, fillPct: 70 }]],
  oil: [
    [msg({ message: 'Terminal', comment: 'An oil port' }), { shape: 'terminal', radius: 8 }],
    [msg`National stock`, { shape: 'oil-stock', radius: 8 }],
  ],
  lng: [
    [msg`Tank level`, { shape: 'lng', radius: 8, fillPct: 70, text: '' }],
    [msg`No data`, { shape: 'lng', radius: 8, fillPct: null }],
  ],
};

function CoalLegend(): ReactElement {
  const { formatNumber } = useFormatter();
  const entries = COAL_SHADES.map((backgroundColor, index) => ({
    text: `${formatNumber(COAL_CLASS_LIMITS[index - 1] ?? 0)}+`,
    symbol: <View style={[styles.swatch, { backgroundColor }]} />,
  }));
  return (
    <>
      <AppText
        variant="footnote"
        color={palette.textStrong}
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedBar}
      >
        {t`Stock in thousand tonnes`}
      </AppText>
      <Legend isCompact entries={entries} />
    </>
  );
}

export function ReserveLegend({ layer }: Props): ReactElement {
  if (layer === 'coal') return <CoalLegend />;
  const entries = SAMPLES[layer].map(([label, marker]) => ({
    text: translate(label),
    symbol: <MarkerSymbol marker={marker} />,
  }));
  return <Legend isCompact entries={entries} />;
}

const styles = StyleSheet.create({
  swatch: { width: 8, height: 12, borderRadius: 2 },
});
