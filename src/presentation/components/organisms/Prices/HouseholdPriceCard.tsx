import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import {
  describeHouseholdPrice,
  getHouseholdEurPerMWh,
} from '../../../presenters/Prices/priceFigures';
import { joinParts } from '../../../i18n/joinParts';
import { findHouseholdPrice } from '../../../../domain/prices/newestHouseholdPrice';
import { useQuery } from '../../../hooks/Query/useQuery';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { DataCard } from '../Card/DataCard';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';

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
          value={formatter.formatPrice(getHouseholdEurPerMWh(household))}
          unit={formatter.getPriceUnitLabel()}
          caption={joinParts(
            t`with fees and taxes`,
            household.estimated && getQualifierLabel('estimate'),
          )}
        />
      )}
    </DataCard>
  );
});
