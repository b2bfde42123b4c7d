import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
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
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Legend } from '../Common/Legend';
import { ChoroplethShapes } from './ChoroplethShapes';
import { VIEW_BOX } from './choroplethGeometry';
import { listLegendItems } from './choroplethLegend';
import { ChoroplethTargets } from './ChoroplethTargets';
import { layout } from '../../theme/layout';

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
    <View style={[layout.column, styles.stack]}>
      <View style={styles.map}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
            <ChoroplethShapes
              areas={areas}
              colors={colors}
              outlinedCode={pressedCode ?? outlinedCode}
            />
          </Svg>
        </View>
        {onCountryPress && (
          <ChoroplethTargets
            areas={areas}
            onPressedCodeChange={setPressedCode}
            onCountryPress={onCountryPress}
          />
        )}
      </View>
      <Legend
        entries={listLegendItems(choropleth, colors).map(({ color, text }) => ({
          symbol: <ColorDot color={color} />,
          text,
        }))}
      />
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
  stack: { gap: spacing.sm, maxWidth: MAX_CONTENT_WIDTH },
  map: {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: palette.canvas,
  },
});
