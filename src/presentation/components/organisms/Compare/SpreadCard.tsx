import { t } from '@lingui/core/macro';
import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { ComparedCountry } from '../../../../domain/ranking/comparison';
import { getPriceSpread } from '../../../../domain/ranking/priceSpread';
import { createEntry } from '../../../../domain/ranking/ranking';
import type { TrendRange } from '../../../../domain/ranking/trendPoints';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useQuery } from '../../../hooks/Query/useQuery';
import {
  describeSpread,
  formatSpreadPeriod,
  getSpreadTitle,
  tabulateSpread,
  type CountrySpread,
} from '../../../presenters/Ranking/spreadFigures';
import { SpreadChart } from '../../molecules/Compare/SpreadChart';
import { DataCard } from '../Card/DataCard';
import { TrendSelectionControls } from './TrendSelectionControls';
import { PRICE_SOURCE } from './trendSources';
import { useTrendSelection } from './useTrendSelection';

interface Props {
  countries: readonly ComparedCountry[];
  range: TrendRange;
}

const PAIR_SIZE = 2;

/** Moves countries whose price is withheld to the end, so that the first pair has a spread. */
function useOpenPricesFirst(countries: readonly ComparedCountry[]): ComparedCountry[] {
  const { rows } = useQuery(OVERVIEW_QUERY);
  const [chosenZones] = usePreference('zones');
  return sort(
    countries,
    ({ country }) => createEntry(rows, country, 'price', chosenZones).reason === 'withheld',
  );
}

export function SpreadCard({ countries, range }: Props): ReactElement {
  const formatter = useFormatter();
  const today = useMarketDate();
  const selection = useTrendSelection(
    PRICE_SOURCE,
    useOpenPricesFirst(countries),
    range,
    PAIR_SIZE,
  );
  const { selectedCountries, queries } = selection;

  function getSpread(): CountrySpread | null {
    const [firstCountry, secondCountry] = selectedCountries;
    if (!firstCountry || !secondCountry) return null;
    const spread = getPriceSpread(queries[0]!.rows, queries[1]!.rows, { range, today });
    return spread && { ...spread, firstCountry, secondCountry };
  }

  return (
    <DataCard
      id="spread"
      title={getSpreadTitle()}
      queries={queries}
      controls={
        <TrendSelectionControls
          canReplace
          selection={selection}
          label={t`Countries of the spread`}
          hint={t`Choose two countries`}
        />
      }
      emptyMessage={t`A spread needs two countries with published prices for the same time.`}
      skeletonHeight={330}
      getResult={getSpread}
      getFooter={(spread) => formatSpreadPeriod(spread, formatter)}
      getFigure={(spread) => describeSpread(spread, formatter)}
      getTable={(spread) => tabulateSpread(spread, formatter)}
    >
      {(spread) => <SpreadChart spread={spread} />}
    </DataCard>
  );
}
