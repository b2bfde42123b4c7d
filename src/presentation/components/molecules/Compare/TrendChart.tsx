import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatOverlayPeriod,
  getLineName,
  listLineRanges,
  listOverlayNotes,
} from '../../../presenters/Ranking/comparisonFigures';
import { groupNotes } from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { convertPrice } from '../../../../domain/prices/priceUnit';
import { capitalize } from '../../../../domain/format/text';
import { joinParts } from '../../../i18n/joinParts';
import type { TrendOverlay } from '../../../../domain/ranking/trendOverlay';
import { useDisplayContext } from '../../../hooks/App/useDisplayContext';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { annotateAxis, createDateAxis } from '../Chart/chartAxes';
import { LineChart } from '../Chart/LineChart';
import { LINE_STYLES } from '../Chart/linePatterns';

interface Props {
  overlay: TrendOverlay;
}

/** "DE, FR: so far · NL: incomplete". */
function getPointNote({ lines }: TrendOverlay, index: number): string {
  const notes = lines.flatMap(({ country, days }) =>
    days[index]!.qualifiers.map((note) => ({ name: country.code, note })),
  );
  return joinParts(...groupNotes(notes));
}

export function TrendChart({ overlay }: Props): ReactElement {
  const context = useDisplayContext();
  const { priceUnit } = context;
  const { metric, dates, lines } = overlay;
  const { title, basis, formatValue, getUnit } = METRIC_DEFINITIONS[metric];
  const isPrice = metric === 'price';
  const notes = listOverlayNotes(overlay);
  const footnotes = basis ? [capitalize(basis), ...notes] : notes;
  return (
    <>
      <LineChart
        summary={`${title}, ${formatOverlayPeriod(overlay)}. ${listLineRanges(overlay, context).join('. ')}.`}
        axis={annotateAxis(createDateAxis(dates), (index) => getPointNote(overlay, index))}
        unit={getUnit?.(priceUnit) ?? '%'}
        toAxisValue={isPrice ? (eurPerMWh) => convertPrice(eurPerMWh, priceUnit)! : undefined}
        formatValue={(value) => formatValue(value, priceUnit)}
        series={lines.map((line, index) => ({
          ...LINE_STYLES[index]!,
          name: getLineName(line),
          values: line.days.map((day) => day.value),
        }))}
      />
      {footnotes.length > 0 && (
        <View style={layout.tightStack}>
          {footnotes.map((footnote) => (
            <AppText key={footnote} variant="footnote">
              {footnote}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}
