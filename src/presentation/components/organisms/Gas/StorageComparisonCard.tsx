import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import {
  getStorageComparison,
  sortCountryStorage,
  type StorageSortKey,
} from '../../../../domain/gas/storageComparison';
import { EU_AREA } from '../../../../domain/places/areas';
import { isGasDayDelayed } from '../../../../domain/sources/delay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQuery } from '../../../hooks/Query/useQuery';
import { compareAreaNames } from '../../../i18n/placeNames';
import { getNoStorageMessage } from '../../../messages';
import { tabulateStorageComparison } from '../../../presenters/Gas/storageFigures';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { CountryStorageList } from '../../molecules/Gas/CountryStorageList';
import { spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

interface Props {
  selectedArea: string;
  onSelect(country: string): void;
}

function listSortOptions(): ChoiceOption<StorageSortKey>[] {
  return [
    {
      value: 'name',
      title: t({ message: `Name`, comment: "Sorts by the country's name. Very short" }),
      label: t`Sort by name`,
    },
    {
      value: 'fullPct',
      title: t({ message: `Fill`, comment: 'Sorts by how full gas storage is. A very short noun' }),
      label: t`Sort by fill`,
    },
    { value: 'gasInStorageTWh', title: 'TWh', label: t`Sort by TWh` },
    {
      value: 'pointsVsYearAgo',
      title: t({ message: `Gap`, comment: 'Sorts by the difference to last year. Very short' }),
      label: t`Sort by gap to last year`,
    },
  ];
}

export function StorageComparisonCard({ selectedArea, onSelect }: Props): ReactElement {
  const overview = useQuery(OVERVIEW_QUERY);
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const [sortKey, setSortKey] = useState<StorageSortKey>('fullPct');
  const comparison = useMemo(() => getStorageComparison(overview.rows), [overview.rows]);
  const isDelayed = comparison !== null && isGasDayDelayed(comparison.gasDay, nowMs);

  return (
    <DataCard
      id="storage-by-country"
      title={t`Storage by country`}
      queries={[{ ...overview, isDelayed }]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={getNoStorageMessage(EU_AREA)}
      skeletonHeight={400}
      getResult={() =>
        comparison && {
          ...comparison,
          countries: sortCountryStorage(comparison.countries, sortKey, compareAreaNames),
        }
      }
      getFooter={({ gasDay }) => formatGasFooter(gasDay, false, nowMs, formatter)}
      getTable={(sorted) => tabulateStorageComparison(sorted, formatter)}
      renderImage={(sorted) => <CountryStorageList comparison={sorted} onSelect={onSelect} />}
    >
      {(sorted) => (
        <>
          <SegmentedControl
            label={t`Sort order`}
            options={listSortOptions()}
            value={sortKey}
            onChange={setSortKey}
            style={styles.sortKeys}
          />
          <CountryStorageList comparison={sorted} selectedArea={selectedArea} onSelect={onSelect} />
        </>
      )}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  sortKeys: { marginTop: spacing.sm },
});
