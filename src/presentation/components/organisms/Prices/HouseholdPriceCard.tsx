import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import { findHouseholdPrice } from '../../../../domain/prices/newestHouseholdPrice';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQuery } from '../../../hooks/Query/useQuery';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import {
  describeHouseholdPrice,
  formatHouseholdPrice,
  HOUSEHOLD_PRICE_UNIT,
} from '../../../presenters/Prices/householdFigures';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
}

/** Eurostat's average for an EU state, which puts the wholesale price in context. */
export const HouseholdPriceCard = memo(function HouseholdPriceCard({
  country,
}: Props): ReactElement {
  const formatter = useFormatter();
  const overview = useQuery(OVERVIEW_QUERY);

  return (
    <DataCard
      id="average-household-price"
      title={t`Average household price`}
      queries={[overview]}
      usedSourceIds={['eurostat']}
      emptyMessage={t`No average household price has been published.`}
      skeletonHeight={57}
      getResult={() => findHouseholdPrice(overview.rows, country.code)}
      getFooter={({ period }) => formatter.formatHalfYear(period)}
      getFigure={(household) => describeHouseholdPrice(household, formatter)}
    >
      {(household) => (
        <ChartHeadline
          value={formatHouseholdPrice(household, formatter)}
          unit={HOUSEHOLD_PRICE_UNIT}
          caption={joinParts(
            t`with fees and taxes`,
            household.estimated && getQualifierLabel('estimate'),
          )}
        />
      )}
    </DataCard>
  );
});
