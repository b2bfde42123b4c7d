import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { EU_AREA, hasGasStorage } from '../../../domain/places/areas';
import { EU_COUNTRIES } from '../../../domain/places/countries';
import { NO_STORAGE_STATUS } from '../../../domain/gas/storageTarget';
import { ActionButton } from '../../components/atoms/Common/ActionButton';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import { AreaGasCards } from '../../components/organisms/Gas/AreaGasCards';
import { StorageComparisonCard } from '../../components/organisms/Gas/StorageComparisonCard';
import { CountryPicker } from '../../components/organisms/Picker/CountryPicker';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { getNoStorageMessage } from '../../messages';

const AREA_CODES = [EU_AREA, ...EU_COUNTRIES.map(({ code }) => code)];

export function GasScreen(): ReactElement {
  const [area, setArea] = useBrowsedArea();
  const cardList = useRef<FlatList>(null);

  function showCountry(code: string): void {
    setArea(code);
    cardList.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ScreenFrame
      title="Gas"
      controls={<CountryPicker areaCodes={AREA_CODES} selectedCode={area} onSelect={setArea} />}
    >
      <ScreenCardList ref={cardList}>
        {hasGasStorage(area) ? (
          <AreaGasCards area={area} />
        ) : (
          <EmptyState
            icon="flame-outline"
            title={NO_STORAGE_STATUS.label}
            detail={getNoStorageMessage(area)}
          >
            <ActionButton
              isPrimary
              title="Show the EU as a whole"
              onPress={() => setArea(EU_AREA)}
            />
          </EmptyState>
        )}
        <StorageComparisonCard selectedArea={area} onSelect={showCountry} />
      </ScreenCardList>
    </ScreenFrame>
  );
}
