import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { EU_AREA, hasGasStorage } from '../../../domain/places/areas';
import { EU_COUNTRIES } from '../../../domain/places/countries';
import { NO_STORAGE_STATUS } from '../../../domain/gas/storageTarget';
import { ActionButton } from '../../components/atoms/Common/ActionButton';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import { AreaGasCards } from '../../components/organisms/Gas/AreaGasCards';
import { StorageComparisonCard } from '../../components/organisms/Gas/StorageComparisonCard';
import { CountryPicker } from '../../components/organisms/Picker/CountryPicker';
import { BelowFold } from '../../components/organisms/Screen/BelowFold';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenScrollView } from '../../components/organisms/Screen/ScreenScrollView';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { getNoStorageMessage } from '../../messages';

const AREA_CODES = [EU_AREA, ...EU_COUNTRIES.map(({ code }) => code)];

export function GasScreen(): ReactElement {
  const [area, setArea] = useBrowsedArea();
  const scrollView = useRef<ScrollView>(null);

  function showCountry(code: string): void {
    setArea(code);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScreenFrame
      title="Gas"
      controls={<CountryPicker areaCodes={AREA_CODES} selectedCode={area} onSelect={setArea} />}
    >
      <ScreenScrollView ref={scrollView}>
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
        <BelowFold>
          <StorageComparisonCard selectedArea={area} onSelect={showCountry} />
        </BelowFold>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
