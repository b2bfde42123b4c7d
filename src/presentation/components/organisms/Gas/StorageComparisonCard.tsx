import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import {
  getNextStorageSort,
  getStorageComparison,
  shortenCountryStorage,
  sortCountryStorage,
  type StorageSort,
  type StorageSortKey,
} from '../../../../domain/gas/storageComparison';
import { EU_AREA } from '../../../../domain/places/areas';
import { isGasDayDelayed } from '../../../../domain/sources/delay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { useQuery } from '../../../hooks/Query/useQuery';
import { compareAreaNames } from '../../../i18n/placeNames';
import { getNoStorageMessage } from '../../../messages';
import { describeStorageRange } from '../../../presenters/Gas/storageComparisonHeadline';
import { tabulateStorageComparison } from '../../../presenters/Gas/storageFigures';
import { TextButton } from '../../atoms/Common/TextButton';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { CountryStorageList } from '../../molecules/Gas/CountryStorageList';
import { StorageComparisonPrint } from '../../molecules/Gas/StorageComparisonPrint';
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

function markSortDirection(
  option: ChoiceOption<StorageSortKey>,
  { key, isAscending }: StorageSort,
): ChoiceOption<StorageSortKey> {
  if (option.value !== key) return option;
  const direction = isAscending
    ? t({ message: 'ascending', comment: 'A sort order, for screen readers' })
    : t({ message: 'descending', comment: 'A sort order, for screen readers' });
  return {
    ...option,
    title: `${option.title} ${isAscending ? '↑' : '↓'}`,
    label: `${option.label}, ${direction}`,
  };
}

export function StorageComparisonCard({ selectedArea, onSelect }: Props): ReactElement {
  const overview = useQuery(OVERVIEW_QUERY);
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const userCode = useUserCountry().country.code;
  const [sort, setSort] = useState<StorageSort>({ key: 'fullPct', isAscending: false });
  const [isExpanded, setIsExpanded] = useState(false);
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
          countries: sortCountryStorage(comparison.countries, sort, compareAreaNames),
        }
      }
      getFooter={({ gasDay }) => formatGasFooter(gasDay, false, nowMs, formatter)}
      getTable={(sorted) => tabulateStorageComparison(sorted, formatter)}
      renderPrint={(sorted) => <StorageComparisonPrint comparison={sorted} />}
      getPrintHeadline={(sorted) => describeStorageRange(sorted, formatter)}
      renderImage={(sorted) => <CountryStorageList comparison={sorted} onSelect={onSelect} />}
    >
      {(sorted) => {
        const shortList = shortenCountryStorage(sorted.countries, [userCode, selectedArea]);
        return (
          <>
            <SegmentedControl
              label={t`Sort order`}
              options={listSortOptions().map((option) => markSortDirection(option, sort))}
              value={sort.key}
              onChange={(key) => setSort((current) => getNextStorageSort(current, key))}
              style={styles.sortKeys}
            />
            <CountryStorageList
              comparison={isExpanded ? sorted : { ...sorted, countries: shortList }}
              selectedArea={selectedArea}
              onSelect={onSelect}
            >
              {shortList.length < sorted.countries.length && (
                <TextButton
                  title={isExpanded ? t`Show fewer` : t`Show all`}
                  icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )}
            </CountryStorageList>
          </>
        );
      }}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  sortKeys: { marginTop: spacing.sm },
});
