import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { createCountryOverviewQuery } from '../../../../application/queries/ranking';
import { getCountry } from '../../../../domain/places/countries';
import { comparePinnedCountries } from '../../../../domain/ranking/comparison';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useQuery } from '../../../hooks/Query/useQuery';
import { listComparisonSources } from '../../../presenters/Ranking/comparisonFigures';
import { PinnedTable } from '../../molecules/Compare/PinnedTable';
import { DataCard } from '../Card/DataCard';

interface Props {
  countryCodes: readonly string[];
}

const HEADING_AND_FOOTER_HEIGHT = 88;
const ROW_HEIGHT = 48;

export function PinnedCountriesCard({ countryCodes }: Props): ReactElement {
  const navigation = useNavigation();
  const [chosenZones] = usePreference('zones');
  const overview = useQuery(createCountryOverviewQuery(countryCodes));
  const comparisons = comparePinnedCountries(
    overview.rows,
    countryCodes.map(getCountry),
    chosenZones,
  );
  return (
    <DataCard
      id="pinned"
      title={t`Pinned countries`}
      queries={[overview]}
      usedSourceIds={listComparisonSources(comparisons, overview.sourceIds)}
      emptyMessage={t`No figures have been reported yet. Pull down to try again.`}
      skeletonHeight={HEADING_AND_FOOTER_HEIGHT + countryCodes.length * ROW_HEIGHT}
      getResult={() => (overview.rows.length > 0 ? comparisons : null)}
      getFooter={() => t`Wholesale prices, daily changes`}
      onOpen={() => navigation.navigate('Compare')}
    >
      {(result) => (
        <PinnedTable
          countryCodes={countryCodes}
          comparisons={result}
          onCountryPress={(country) => navigation.navigate('CountryDetail', { country })}
        />
      )}
    </DataCard>
  );
}
