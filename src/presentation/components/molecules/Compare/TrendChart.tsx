import type { ReactElement } from 'react';
import { View } from 'react-native';
import { convertPrice } from '../../../../domain/prices/priceUnit';
import type { TrendOverlay } from '../../../../domain/ranking/trendOverlay';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import {
  formatOverlayPeriod,
  getLineName,
  getOverlayDefinition,
  listLineRanges,
} from '../../../presenters/Ranking/overlayFigures';
import { listOverlayNotes } from '../../../presenters/Ranking/overlayNotes';
import { getMetricBasis, groupNotes } from '../../../presenters/Ranking/rankingLabels';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { LineChart } from '../Chart/LineChart';
import { annotateAxis, createDateAxis, createMonthAxis } from '../Chart/chartAxes';
import { LINE_STYLES } from '../Chart/linePatterns';

interface Props {
  overlay: TrendOverlay;
}

/** "DE, FR: so far · NL: incomplete". */
function getPointNote({ lines }: TrendOverlay, index: number): string {
  const notes = lines.flatMap(({ country, points }) =>
    points[index]!.qualifiers.map((qualifier) => ({
      name: country.code,
      note: getQualifierLabel(qualifier),
    })),
  );
  return joinParts(...groupNotes(notes));
}

export function TrendChart({ overlay }: Props): ReactElement {
  const formatter = useFormatter();
  const { priceUnit } = formatter;
  const { metric, step, dates, lines } = overlay;
  const { formatValue, getTitle, getUnit } = getOverlayDefinition(overlay);
  const createAxis = step === 'month' ? createMonthAxis : createDateAxis;
  const isPrice = metric === 'price';
  const notes = listOverlayNotes(overlay, formatter);
  const basis = getMetricBasis(metric);
  const footnotes = basis ? [joinParts(getTitle(), basis), ...notes] : notes;
  return (
    <>
      <LineChart
        summary={`${getTitle()}, ${formatOverlayPeriod(overlay, formatter)}. ${listLineRanges(overlay, formatter).join('. ')}.`}
        axis={annotateAxis(createAxis(dates, formatter), (index) => getPointNote(overlay, index))}
        unit={getUnit?.(formatter) ?? '%'}
        toAxisValue={isPrice ? (eurPerMWh) => convertPrice(eurPerMWh, priceUnit)! : undefined}
        formatValue={(value) => formatValue(value, formatter)}
        series={lines.map((line, index) => ({
          ...LINE_STYLES[index]!,
          name: getLineName(line),
          values: line.points.map((point) => point.value),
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
