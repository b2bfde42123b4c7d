import { t } from '@lingui/core/macro';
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
  listLineRanges,
} from '../../../presenters/Ranking/overlayFigures';
import { listOverlayNotes } from '../../../presenters/Ranking/overlayNotes';
import { getMetricTitle, groupNotes } from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { LineChart } from '../Chart/LineChart';
import { annotateAxis, createDateAxis } from '../Chart/chartAxes';
import { LINE_STYLES } from '../Chart/linePatterns';

interface Props {
  overlay: TrendOverlay;
}

/** "DE, FR: so far · NL: incomplete". */
function getPointNote({ lines }: TrendOverlay, index: number): string {
  const notes = lines.flatMap(({ country, days }) =>
    days[index]!.qualifiers.map((qualifier) => ({
      name: country.code,
      note: getQualifierLabel(qualifier),
    })),
  );
  return joinParts(...groupNotes(notes));
}

export function TrendChart({ overlay }: Props): ReactElement {
  const formatter = useFormatter();
  const { priceUnit } = formatter;
  const { metric, dates, lines } = overlay;
  const { formatValue, getUnit } = METRIC_DEFINITIONS[metric];
  const isPrice = metric === 'price';
  const notes = listOverlayNotes(overlay, formatter);
  const footnotes = isPrice ? [t`Wholesale mean, before taxes`, ...notes] : notes;
  return (
    <>
      <LineChart
        summary={`${getMetricTitle(metric)}, ${formatOverlayPeriod(overlay, formatter)}. ${listLineRanges(overlay, formatter).join('. ')}.`}
        axis={annotateAxis(createDateAxis(dates, formatter), (index) =>
          getPointNote(overlay, index),
        )}
        unit={getUnit?.(formatter) ?? '%'}
        toAxisValue={isPrice ? (eurPerMWh) => convertPrice(eurPerMWh, priceUnit)! : undefined}
        formatValue={(value) => formatValue(value, formatter)}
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
