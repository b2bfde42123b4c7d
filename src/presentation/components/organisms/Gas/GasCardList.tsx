import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { createLngQuery, RECENT_GAS_IMPORTS_QUERY } from '../../../../application/queries/gas';
import { LNG_AREAS } from '../../../../domain/gas/LngDay';
import { EU_AREA, hasGasStorage } from '../../../../domain/places/areas';
import { useGasHistory } from '../../../hooks/Gas/useGasHistory';
import { useQuery, type QueryResult } from '../../../hooks/Query/useQuery';
import { Icon } from '../../atoms/Common/Icon';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { NoStorageRows } from '../../molecules/Gas/NoStorageRows';
import { ScreenCardList } from '../Screen/ScreenCardList';
import { ImportsCard } from './ImportsCard';
import { LngCard } from './LngCard';
import { StorageComparisonCard } from './StorageComparisonCard';
import { StorageLevelCard } from './StorageLevelCard';
import { StorageRatesCard } from './StorageRatesCard';
import { YearOverYearCard } from './YearOverYearCard';

interface Props {
  /** A country's code, or `EU`. */
  area: string;
  onAreaChange(area: string): void;
}

/** False where the area or the server has no such data. */
function needsCard({ rows, isLoading, hasFailed, hasResponse }: QueryResult): boolean {
  return hasResponse ? rows.length > 0 : isLoading || hasFailed;
}

export function GasCardList({ area, onAreaChange }: Props): ReactElement {
  const navigation = useNavigation();
  const gas = useGasHistory(area);
  const recentImports = useQuery(RECENT_GAS_IMPORTS_QUERY);
  const lng = useQuery(createLngQuery(area));
  const listRef = useRef<FlatList>(null);
  const hasStorage = hasGasStorage(area);
  const lngCard = needsCard(lng) && <LngCard lng={lng} isLead={!hasStorage} />;

  function showCountry(code: string): void {
    onAreaChange(code);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function openReserves(): void {
    const hasLng = LNG_AREAS.includes(area);
    navigation.navigate('Reserves', {
      layer: !hasStorage && hasLng ? 'lng' : 'gas',
      country: area !== EU_AREA && (hasStorage || hasLng) ? area : undefined,
    });
  }

  return (
    <ScreenCardList ref={listRef}>
      {hasStorage ? (
        <StorageLevelCard {...gas} />
      ) : (
        <NoStorageRows area={area} onShowEu={() => onAreaChange(EU_AREA)} />
      )}
      {!hasStorage && lngCard}
      {needsCard(recentImports) && <ImportsCard recentImports={recentImports} />}
      {hasStorage && <YearOverYearCard {...gas} />}
      {hasStorage && <StorageRatesCard {...gas} />}
      {hasStorage && lngCard}
      <StorageComparisonCard selectedArea={area} onSelect={showCountry} />
      <RowGroup>
        <ListRow
          title={t`Reserves map`}
          detail={t`Storage sites, LNG terminals, oil ports and coal stocks`}
          leading={<Icon name="layers-outline" />}
          icon="chevron-forward"
          onPress={openReserves}
        />
      </RowGroup>
    </ScreenCardList>
  );
}
