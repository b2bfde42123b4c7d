import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getRankingOrder,
  type Ranking,
  type RankingMetric,
} from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { createChoropleth } from '../../../presenters/Ranking/choropleth';
import { formatBasis } from '../../../presenters/Ranking/rankingLabels';
import { AppText } from '../../atoms/Common/AppText';
import { ColorDot } from '../../atoms/Common/ColorDot';
import { screenChoroplethColors, type ChoroplethColors } from '../../theme/choroplethColors';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Legend } from '../Common/Legend';
import { ChoroplethDrawing } from './ChoroplethDrawing';
import { VIEW_BOX } from './choroplethGeometry';
import { listLegendItems } from './choroplethLegend';
import { ChoroplethTargets } from './ChoroplethTargets';

interface Props {
  ranking: Ranking;
  /** The user's country, or the one that a link named. */
  outlinedCode?: string;
  onCountryPress?(code: string): void;
}

/** Teal is the top of the ranking, whether that is the lowest or the highest value. */
function getColors(metric: RankingMetric): ChoroplethColors {
  const colors = screenChoroplethColors;
  return getRankingOrder(metric) === 'highest'
    ? { ...colors, shades: [...colors.shades].reverse() }
    : colors;
}

export function RankingMap({ ranking, outlinedCode, onCountryPress }: Props): ReactElement {
  const [pressedCode, setPressedCode] = useState<string>();
  const choropleth = createChoropleth(ranking, useDeviceTime().nowMs, useFormatter());
  const { areas, footnotes } = choropleth;
  const colors = getColors(ranking.metric);
  return (
    <View style={styles.stack}>
      <Legend
        entries={listLegendItems(choropleth, colors).map(({ color, text }) => ({
          symbol: <ColorDot color={color} />,
          text,
        }))}
      />
      <View style={styles.map}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <ChoroplethDrawing
            areas={areas}
            colors={colors}
            outlinedCode={pressedCode ?? outlinedCode}
          />
        </View>
        {onCountryPress && (
          <ChoroplethTargets
            areas={areas}
            onPressedCodeChange={setPressedCode}
            onCountryPress={onCountryPress}
          />
        )}
      </View>
      {footnotes.map((footnote) => (
        <AppText key={footnote} variant="footnote">
          {footnote}
        </AppText>
      ))}
    </View>
  );
}

/** The map with its unit, and without the user's own country. */
export function RankingMapImage({ ranking }: Pick<Props, 'ranking'>): ReactElement {
  const basis = formatBasis(ranking.metric, useFormatter());
  return (
    <>
      {basis !== '' && <AppText variant="footnote">{basis}</AppText>}
      <RankingMap ranking={ranking} />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  map: {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: palette.canvas,
  },
});
