import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { createPriceQuery, type PriceRange } from '../../../../application/queries/prices';
import { hasPeriodGaps, type PeriodMean } from '../../../../domain/history/periodMean';
import {
  getNegativeTime,
  listIntervalPrices,
  listPriceMeans,
  type PriceMean,
} from '../../../../domain/history/priceMeans';
import { getPricedDates } from '../../../../domain/prices/priceSeries';
import { getYearToDate } from '../../../../domain/time/months';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { ChartPeriod } from '../../../hooks/History/useChartPeriod';
import { useFetchDate } from '../../../hooks/History/useFetchDate';
import { usePriceHistory } from '../../../hooks/History/usePriceHistory';
import { useQuery } from '../../../hooks/Query/useQuery';
import { joinParts } from '../../../i18n/joinParts';
import { formatPartialNote } from '../../../presenters/Common/coveredTime';
import {
  describeNegativeTimes,
  formatNegativeTime,
  getNegativeHoursTitle,
  tabulateNegativeTimes,
  type NegativeTimes,
} from '../../../presenters/History/negativeHourFigures';
import { formatRecentDates } from '../../../presenters/History/periodNotes';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { StatRow, type Stat } from '../../molecules/Chart/StatRow';
import { PrintBarList } from '../../molecules/Print/PrintBarList';
import { DataCard } from '../Card/DataCard';

interface Props {
  context: PriceContext;
  period: ChartPeriod<PriceRange>;
}

export function NegativeHoursCard({ context, period }: Props): ReactElement {
  const { country, zone, formatter } = context;
  const { nowMs } = useDeviceTime();
  const { prices, getSeries } = usePriceHistory(context, period);
  const yearPrices = useQuery(createPriceQuery(country.code, zone, 'year-to-date'));
  const lastDate = useFetchDate(yearPrices);
  const year = formatter.formatDate(lastDate, 'year');

  const getResult = useCallback((): NegativeTimes | null => {
    const series = getSeries();
    const listPrices = typeof series?.step === 'string' ? listPriceMeans : listIntervalPrices;
    const times = {
      range: series && getNegativeTime(listPrices(prices.rows), getPricedDates(series)),
      year: getNegativeTime(listPriceMeans(yearPrices.rows), getYearToDate(lastDate)),
    };
    return times.range || times.year ? times : null;
  }, [getSeries, prices.rows, yearPrices.rows, lastDate]);

  function formatDetail(time: PeriodMean<PriceMean>): string {
    return joinParts(
      formatRecentDates(time.dates, nowMs, formatter),
      hasPeriodGaps(time) && formatPartialNote(time, formatter),
    );
  }

  const createStat = (
    id: keyof NegativeTimes,
    label: string,
    { [id]: time }: NegativeTimes,
  ): Stat => ({
    id: `negative-${id}`,
    label,
    value: formatNegativeTime(time, formatter),
    detail: time ? formatDetail(time) : undefined,
  });

  function renderBars(times: NegativeTimes): ReactElement {
    const bars = [times.year, times.range].flatMap((time) =>
      time
        ? {
            name: formatter.formatDateRange(time.dates),
            value: time.mean.negativeMinutes,
            valueText: formatNegativeTime(time, formatter),
            detail: joinParts(hasPeriodGaps(time) && formatPartialNote(time, formatter)),
          }
        : [],
    );
    return <PrintBarList unit={t`Wholesale, before taxes`} bars={bars} />;
  }

  return (
    <DataCard
      id="negative-hours"
      title={getNegativeHoursTitle()}
      queries={[prices, yearPrices]}
      emptyMessage={t`The hours below zero are not known for this period.`}
      skeletonHeight={86}
      getResult={getResult}
      getFooter={() => t`Wholesale, before taxes`}
      getFigure={(times) => describeNegativeTimes(times, context)}
      renderPrint={renderBars}
      getTable={(times) => tabulateNegativeTimes(times, context)}
    >
      {(times) => (
        <StatRow
          hasTwoColumns
          stats={[
            createStat(
              'range',
              t({ message: 'In the chart', comment: 'The period that the chart shows' }),
              times,
            ),
            createStat(
              'year',
              t({ message: `${year} so far`, comment: '{year} is like 2027' }),
              times,
            ),
          ]}
        />
      )}
    </DataCard>
  );
}
