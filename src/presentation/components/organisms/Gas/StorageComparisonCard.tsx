import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import { tabulateStorageComparison } from '../../../presenters/Gas/storageFigures';
import { EU_AREA } from '../../../../domain/places/areas';
import { isGasDayDelayed } from '../../../../domain/sources/delay';
import {
  getStorageComparison,
  sortCountryStorage,
  type StorageSortKey,
} from '../../../../domain/gas/storageComparison';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoStorageMessage } from '../../../messages';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { CountryStorageList } from '../../molecules/Gas/CountryStorageList';
import { spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

interface Props {
  selectedArea: string;
  onSelect(country: string): void;
}

const SORT_OPTIONS: readonly ChoiceOption<StorageSortKey>[] = [
  { value: 'name', title: 'Name', label: 'Sort by name' },
  { value: 'fullPct', title: 'Fill', label: 'Sort by fill' },
  { value: 'gasInStorageTWh', title: 'TWh', label: 'Sort by TWh' },
  { value: 'pointsVsYearAgo', title: 'Gap', label: 'Sort by gap to last year' },
];

export function StorageComparisonCard({ selectedArea, onSelect }: Props): ReactElement {
  const overview = useQuery(OVERVIEW_QUERY);
  const time = useDeviceTime();
  const [sortKey, setSortKey] = useState<StorageSortKey>('fullPct');
  const comparison = useMemo(() => getStorageComparison(overview.rows), [overview.rows]);
  const isDelayed = comparison !== null && isGasDayDelayed(comparison.gasDay, time.nowMs);

  return (
    <DataCard
      id="storage-by-country"
      title="Storage by country"
      queries={[{ ...overview, isDelayed }]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={getNoStorageMessage(EU_AREA)}
      skeletonHeight={400}
      getResult={() =>
        comparison && {
          ...comparison,
          countries: sortCountryStorage(comparison.countries, sortKey),
        }
      }
      getFooter={({ gasDay }) => formatGasFooter(gasDay, false, time)}
      getTable={tabulateStorageComparison}
      renderImage={(sorted) => <CountryStorageList comparison={sorted} onSelect={onSelect} />}
    >
      {(sorted) => (
        <>
          <SegmentedControl
            label="Sort order"
            options={SORT_OPTIONS}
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
