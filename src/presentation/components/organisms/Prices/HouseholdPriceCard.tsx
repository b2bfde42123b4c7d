import type { ReactElement } from 'react';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import {
  describeHouseholdPrice,
  getHouseholdEurPerMWh,
} from '../../../presenters/Prices/priceFigures';
import { formatPrice, PRICE_UNIT_LABELS } from '../../../../domain/format/prices';
import { capitalize } from '../../../../domain/format/text';
import { joinParts } from '../../../i18n/joinParts';
import { formatHalfYear } from '../../../../domain/format/times';
import { findHouseholdPrice } from '../../../../domain/prices/newestHouseholdPrice';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useQuery } from '../../../hooks/Query/useQuery';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
}

/** Eurostat's average for an EU state, which puts the wholesale price in context. */
export function HouseholdPriceCard({ country }: Props): ReactElement {
  const [unit] = usePreference('priceUnitFirst');
  const overview = useQuery(OVERVIEW_QUERY);

  return (
    <DataCard
      id="average-household-price"
      title="Average household price"
      queries={[overview]}
      usedSourceIds={['eurostat']}
      emptyMessage="No average household price has been published."
      skeletonHeight={57}
      getResult={() => findHouseholdPrice(overview.rows, country.code)}
      getFooter={({ period }) => capitalize(formatHalfYear(period))}
      getFigure={(household) => describeHouseholdPrice(household, unit)}
    >
      {(household) => (
        <ChartHeadline
          value={formatPrice(getHouseholdEurPerMWh(household), unit)}
          unit={PRICE_UNIT_LABELS[unit]}
          caption={joinParts('with fees and taxes', household.estimated && 'estimate')}
        />
      )}
    </DataCard>
  );
}
