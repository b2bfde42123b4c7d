import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import { findHouseholdPrice } from '../../../../domain/prices/newestHouseholdPrice';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useWithheldZones } from '../../../hooks/Prices/useWithheldZones';
import { useQuery, type QueryResult } from '../../../hooks/Query/useQuery';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import {
  describeHouseholdPrice,
  formatHouseholdPrice,
  HOUSEHOLD_PRICE_UNIT,
} from '../../../presenters/Prices/householdFigures';
import { formatNoHourlyPriceLine } from '../../../presenters/Prices/noHourlyPrice';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { ExternalLink } from '../../molecules/Common/ExternalLink';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  /** The query whose response says that the price is withheld. Its failure marks this card. */
  prices: QueryResult;
  controls?: ReactNode;
  onOpen?(): void;
}

const PROVIDER_CHART_URL = 'https://www.energy-charts.info/charts/price_spot_market/chart.htm?l=en';

/** Stands in for the exchange price where it is withheld or does not exist: the household average. */
export function NoHourlyPriceCard({ country, prices, controls, onOpen }: Props): ReactElement {
  const formatter = useFormatter();
  const overview = useQuery(country.isEU ? OVERVIEW_QUERY : null);
  const { doesZoneMatter } = useWithheldZones(country);
  return (
    <DataCard
      id="electricity-price"
      isLead
      title={t`Electricity price`}
      queries={[prices, overview]}
      usedSourceIds={['eurostat']}
      onOpen={onOpen}
      controls={
        <>
          {controls}
          <View>
            <AppText variant="subtitle">{formatNoHourlyPriceLine(country, doesZoneMatter)}</AppText>
            {country.biddingZone !== null && (
              <ExternalLink
                title={t`See it on Energy-Charts`}
                url={`${PROVIDER_CHART_URL}&c=${country.code}`}
              />
            )}
          </View>
        </>
      }
      emptyMessage={t`No average household price is available either.`}
      skeletonHeight={98}
      getResult={() => {
        const household = findHouseholdPrice(overview.rows, country.code);
        // Outside the EU there is never one, so the line and the link stand alone.
        return household || !country.isEU ? { household } : null;
      }}
      getFooter={({ household }) =>
        joinParts(
          household && formatter.formatHalfYear(household.period),
          household?.estimated && getQualifierLabel('estimate'),
        )
      }
      hasFigure={({ household }) => household !== null}
      getFigure={({ household }) => household && describeHouseholdPrice(household, formatter)}
    >
      {({ household }) =>
        household && (
          <View>
            <AppText variant="label" color={palette.textSoft}>
              {t`Average household price, with taxes`}
            </AppText>
            <Quantity
              variant="hero"
              value={formatHouseholdPrice(household, formatter)}
              unit={HOUSEHOLD_PRICE_UNIT}
            />
          </View>
        )
      }
    </DataCard>
  );
}
