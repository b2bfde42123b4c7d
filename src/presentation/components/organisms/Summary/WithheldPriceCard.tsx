import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import {
  describeHouseholdPrice,
  getHouseholdEurPerMWh,
} from '../../../presenters/Prices/priceFigures';
import { capitalize } from '../../../../domain/format/text';
import { joinParts } from '../../../i18n/joinParts';
import { formatHalfYear } from '../../../../domain/format/times';
import { findHouseholdPrice } from '../../../../domain/prices/newestHouseholdPrice';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useQuery } from '../../../hooks/Query/useQuery';
import { WITHHELD_PRICE_MESSAGE } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { ExternalLink } from '../../molecules/Common/ExternalLink';
import { PriceInBothUnits } from '../../molecules/Prices/PriceInBothUnits';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  controls?: ReactNode;
  onOpen?(): void;
}

const PROVIDER_CHART_URL = 'https://www.energy-charts.info/charts/price_spot_market/chart.htm?l=en';

/** Stands in for the exchange price where it may not be published: the household average. */
export function WithheldPriceCard({ country, controls, onOpen }: Props): ReactElement {
  const [unit] = usePreference('priceUnitFirst');
  const overview = useQuery(country.isEU ? OVERVIEW_QUERY : null);
  return (
    <DataCard
      id="electricity-price"
      isLead
      title="Electricity price"
      queries={[overview]}
      usedSourceIds={['eurostat']}
      onOpen={onOpen}
      controls={
        <>
          {controls}
          <View>
            <AppText variant="label">{WITHHELD_PRICE_MESSAGE}</AppText>
            <ExternalLink
              title="See it on Energy-Charts"
              url={`${PROVIDER_CHART_URL}&c=${country.code}`}
            />
          </View>
        </>
      }
      emptyMessage="No average household price is available either."
      skeletonHeight={116}
      getResult={() => findHouseholdPrice(overview.rows, country.code)}
      getFooter={({ period, estimated }) =>
        joinParts(capitalize(formatHalfYear(period)), estimated && 'estimate')
      }
      getFigure={(household) => describeHouseholdPrice(household, unit)}
    >
      {(household) => (
        <View>
          <AppText variant="label" color={palette.textSoft}>
            Average household price, with taxes
          </AppText>
          <PriceInBothUnits eurPerMWh={getHouseholdEurPerMWh(household)} firstUnit={unit} />
        </View>
      )}
    </DataCard>
  );
}
