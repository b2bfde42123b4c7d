import { t } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { EU_AREA, hasGasStorage } from '../../../../domain/places/areas';
import { useGasHistory } from '../../../hooks/Gas/useGasHistory';
import { getNoStorageMessage } from '../../../messages';
import { getTargetLabel } from '../../../presenters/Gas/targetStatus';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { EmptyState } from '../../molecules/Common/EmptyState';
import { ScreenCardList } from '../Screen/ScreenCardList';
import { GasSupplyCard } from '../Summary/GasSupplyCard';
import { OutlookCard } from './OutlookCard';
import { SeasonalGapCard } from './SeasonalGapCard';
import { StorageComparisonCard } from './StorageComparisonCard';
import { StorageLevelCard } from './StorageLevelCard';
import { StorageRatesCard } from './StorageRatesCard';
import { YearOverYearCard } from './YearOverYearCard';

interface Props {
  /** A country's code, or `EU`. */
  area: string;
  onAreaChange(area: string): void;
}

export function GasCardList({ area, onAreaChange }: Props): ReactElement {
  const gas = useGasHistory(area);
  const listRef = useRef<FlatList>(null);

  function showCountry(code: string): void {
    onAreaChange(code);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ScreenCardList ref={listRef}>
      {hasGasStorage(area) ? (
        [
          <StorageLevelCard key="level" {...gas} />,
          <SeasonalGapCard key="seasonal-gap" {...gas} />,
          <YearOverYearCard key="year-over-year" {...gas} />,
          <OutlookCard key="outlook" {...gas} />,
          <GasSupplyCard key="supply" area={area} />,
          <StorageRatesCard key="rates" {...gas} />,
        ]
      ) : (
        <EmptyState
          icon="flame-outline"
          title={getTargetLabel('no-storage')}
          detail={getNoStorageMessage(area)}
        >
          <ActionButton
            isPrimary
            title={t`Show the EU as a whole`}
            onPress={() => onAreaChange(EU_AREA)}
          />
        </EmptyState>
      )}
      <StorageComparisonCard selectedArea={area} onSelect={showCountry} />
    </ScreenCardList>
  );
}
