import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import {
  describeHouseholdPrice,
  getHouseholdEurPerMWh,
} from '../../../presenters/Prices/priceFigures';
import { joinParts } from '../../../i18n/joinParts';
import { findHouseholdPrice } from '../../../../domain/prices/newestHouseholdPrice';
import { useQuery, type QueryResult } from '../../../hooks/Query/useQuery';
import { getWithheldPriceMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { ExternalLink } from '../../molecules/Common/ExternalLink';
import { PriceInBothUnits } from '../../molecules/Prices/PriceInBothUnits';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';

interface Props {
  country: Country;
  /** The query whose response says that the price is withheld. Its failure marks this card. */
  prices: QueryResult;
  controls?: ReactNode;
  onOpen?(): void;
}

const PROVIDER_CHART_URL = 'https://www.energy-charts.info/charts/price_spot_market/chart.htm?l=en';

/** Stands in for the exchange price where it may not be published: the household average. */
export function WithheldPriceCard({ country, prices, controls, onOpen }: Props): ReactElement {
  const formatter = useFormatter();
  const overview = useQuery(country.isEU ? OVERVIEW_QUERY : null);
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
            <AppText variant="label">{getWithheldPriceMessage()}</AppText>
            <ExternalLink
              title={t`See it on Energy-Charts`}
              url={`${PROVIDER_CHART_URL}&c=${country.code}`}
            />
          </View>
        </>
      }
      emptyMessage={t`No average household price is available either.`}
      skeletonHeight={116}
      getResult={() => findHouseholdPrice(overview.rows, country.code)}
      getFooter={({ period, estimated }) =>
        joinParts(formatter.formatHalfYear(period), estimated && getQualifierLabel('estimate'))
      }
      getFigure={(household) => describeHouseholdPrice(household, formatter)}
    >
      {(household) => (
        <View>
          <AppText variant="label" color={palette.textSoft}>
            {t`Average household price, with taxes`}
          </AppText>
          <PriceInBothUnits eurPerMWh={getHouseholdEurPerMWh(household)} />
        </View>
      )}
    </DataCard>
  );
}
