import { useState, type ReactElement } from 'react';
import { MAX_PINNED_COUNTRIES } from '../../../domain/preferences/Preferences';
import { getAreaPhrase } from '../../../domain/places/areas';
import { listComparedCountries } from '../../../domain/ranking/comparison';
import { ActionButton } from '../../components/atoms/Common/ActionButton';
import { Icon } from '../../components/atoms/Common/Icon';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import { PickerButton } from '../../components/molecules/Common/PickerButton';
import { ComparisonCard } from '../../components/organisms/Compare/ComparisonCard';
import { PinPickerSheet } from '../../components/organisms/Compare/PinPickerSheet';
import { TrendCard } from '../../components/organisms/Compare/TrendCard';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { palette } from '../../components/theme/palette';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { usePins } from '../../hooks/Preferences/usePins';
import { usePreference } from '../../hooks/Preferences/usePreference';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';

/** Compares the user's country with their pins, and with the country that the route names. */
export function CompareScreen(): ReactElement {
  const ownCode = useUserCountry().country.code;
  const [browsedCode] = useBrowsedArea();
  const { pinnedCodes } = usePins();
  const [zones] = usePreference('zones');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const countries = listComparedCountries([ownCode, browsedCode, ...pinnedCodes], zones);
  const hasOthers = countries.length > 1;
  return (
    <>
      <ScreenFrame title="Compare" subtitle={hasOthers ? undefined : 'Your country and your pins'}>
        <ScreenCardList>
          {hasOthers ? (
            <>
              <PickerButton
                label="Compared countries"
                title={countries.map(({ country }) => country.name).join(', ')}
                leading={<Icon name="star" size={15} color={palette.amber} />}
                onPress={openPicker}
              />
              <ComparisonCard countries={countries} />
              <TrendCard countries={countries} />
            </>
          ) : (
            <EmptyState
              icon="star-outline"
              title="Nothing to compare yet"
              detail={`Pin up to ${MAX_PINNED_COUNTRIES} countries to see their prices, renewables, gas and fuel beside ${getAreaPhrase(ownCode)}.`}
            >
              <ActionButton isPrimary icon="add" title="Pin countries" onPress={openPicker} />
            </EmptyState>
          )}
        </ScreenCardList>
      </ScreenFrame>
      {isPickerOpen && <PinPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
