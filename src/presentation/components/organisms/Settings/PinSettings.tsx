import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MAX_PINNED_COUNTRIES } from '../../../../domain/preferences/Preferences';
import { getAreaName } from '../../../../domain/places/areas';
import { playSelectionHaptic } from '../../../haptics';
import { usePins } from '../../../hooks/Preferences/usePins';
import { useServices } from '../../../hooks/App/useServices';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { PinnedCountryRow } from '../../molecules/Settings/PinnedCountryRow';
import { PinPickerSheet } from '../Compare/PinPickerSheet';

export function PinSettings(): ReactElement {
  const navigation = useNavigation();
  const { toastStore } = useServices();
  const { pinnedCodes, unpinCountry } = usePins();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasPins = pinnedCodes.length > 0;

  function deletePin(code: string): void {
    playSelectionHaptic();
    unpinCountry(code);
    toastStore.getState().showToast(`Unpinned ${getAreaName(code)}.`);
  }

  return (
    <>
      <RowGroup
        title="Pinned countries"
        footnote={
          hasPins
            ? `${pinnedCodes.length} of ${MAX_PINNED_COUNTRIES}. Swipe left to delete one.`
            : 'Pinned countries are starred in Overview and compared with yours.'
        }
      >
        {pinnedCodes.map((code) => (
          <PinnedCountryRow key={code} code={code} onDelete={() => deletePin(code)} />
        ))}
        <ListRow title="Pin countries" icon="add" onPress={() => setIsPickerOpen(true)} />
        {hasPins && (
          <ListRow
            title="Compare pins"
            icon="chevron-forward"
            onPress={() => navigation.navigate('Compare')}
          />
        )}
      </RowGroup>
      {isPickerOpen && <PinPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
