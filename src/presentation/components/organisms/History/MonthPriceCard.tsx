import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { createDatedPriceQuery, createPriceQuery } from '../../../../application/queries/prices';
import { listPriceMeans, rollUpPriceMeans } from '../../../../domain/history/priceMeans';
import { useFetchDate } from '../../../hooks/History/useFetchDate';
import { useQuery } from '../../../hooks/Query/useQuery';
import {
  arrangeMonthPrices,
  describeMonthPrices,
  tabulateMonthPrices,
} from '../../../presenters/History/monthPriceFigures';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { SideBySideTable } from '../../molecules/History/SideBySideTable';
import { MonthComparisonCard, type MonthChoice } from './MonthComparisonCard';

interface Props extends MonthChoice {
  context: PriceContext;
}

export function MonthPriceCard({ context, ...choice }: Props): ReactElement {
  const { country, zone, formatter } = context;
  const months = useQuery(createPriceQuery(country.code, zone, '5y'));
  const lastDate = useFetchDate(months);
  return (
    <MonthComparisonCard
      {...choice}
      source={{
        months,
        lastDate,
        createDailyQuery: (request) => createDatedPriceQuery(country.code, zone, request),
        listMeans: listPriceMeans,
        rollUp: rollUpPriceMeans,
      }}
      note={t`Wholesale, before taxes`}
      getFigure={(comparison) => describeMonthPrices(comparison, context)}
      getTable={(comparison) => tabulateMonthPrices(comparison, context)}
    >
      {(comparison) => <SideBySideTable {...arrangeMonthPrices(comparison, formatter)} />}
    </MonthComparisonCard>
  );
}
