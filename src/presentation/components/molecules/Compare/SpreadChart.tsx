import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { convertPrice } from '../../../../domain/prices/priceUnit';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { getLineName } from '../../../presenters/Ranking/overlayFigures';
import {
  describeSpread,
  formatSpread,
  formatSpreadName,
  isSpreadPointRunning,
  listSpreadQualifiers,
  type CountrySpread,
} from '../../../presenters/Ranking/spreadFigures';
import { annotateAxis, createDateAxis, createMonthAxis } from '../Chart/chartAxes';
import { ChartHeadline } from '../Chart/ChartHeadline';
import { LineChart } from '../Chart/LineChart';
import { LINE_STYLES } from '../Chart/linePatterns';
import { StatRow } from '../Chart/StatRow';
import { QualifierTags } from '../Common/QualifierTags';

const CHART_HEIGHT = 160;

export function SpreadChart({ spread }: { spread: CountrySpread }): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { firstCountry, secondCountry, mean, points, step } = spread;
  const unit = formatter.getPriceUnitLabel();
  const areas = formatSpreadName(spread);
  const dates = points.map((point) => point.date);
  const createAxis = step === 'month' ? createMonthAxis : createDateAxis;
  const getRunningNote = (index: number): string | false =>
    isSpreadPointRunning(points[index]!, spread) && getQualifierLabel('running');
  const newestPoint = points.at(-1)!;
  const newestDate =
    step === 'month'
      ? formatter.formatDate(newestPoint.date, 'shortMonthYear')
      : formatter.formatRecentDate(newestPoint.date, nowMs);
  return (
    <>
      <ChartHeadline
        value={formatSpread(mean.spread, formatter)}
        unit={unit}
        caption={t({ message: `${areas}, on average`, comment: 'areas is "Germany minus France"' })}
      />
      <QualifierTags qualifiers={listSpreadQualifiers(spread)} />
      <LineChart
        summary={describeSpread(spread, formatter).statement}
        axis={annotateAxis(createAxis(dates, formatter), getRunningNote)}
        unit={unit}
        height={CHART_HEIGHT}
        toAxisValue={(eurPerMWh) => convertPrice(eurPerMWh, formatter.priceUnit)!}
        formatValue={(eurPerMWh) => formatSpread(eurPerMWh, formatter)}
        series={[
          {
            ...LINE_STYLES[0],
            name: areas,
            values: points.map(({ difference }) => difference && difference.spread),
          },
        ]}
      />
      <StatRow
        stats={[
          {
            label: getLineName(firstCountry),
            value: formatter.formatPrice(mean.first),
            detail: t`Average`,
          },
          {
            label: getLineName(secondCountry),
            value: formatter.formatPrice(mean.second),
            detail: t`Average`,
          },
          {
            id: 'newest-spread',
            label: t({
              message: `Latest spread`,
              comment: "The newest difference between two countries' prices",
            }),
            value: formatSpread(newestPoint.difference!.spread, formatter),
            detail: joinParts(newestDate, getRunningNote(points.length - 1)),
          },
        ]}
      />
    </>
  );
}
