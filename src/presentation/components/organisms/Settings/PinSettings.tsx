import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MAX_PINNED_COUNTRIES } from '../../../../domain/preferences/Preferences';
import { playSelectionHaptic } from '../../../haptics';
import { usePins } from '../../../hooks/Preferences/usePins';
import { useServices } from '../../../hooks/App/useServices';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { PinnedCountryRow } from '../../molecules/Settings/PinnedCountryRow';
import { PinPickerSheet } from '../Compare/PinPickerSheet';
import { getAreaName } from '../../../i18n/placeNames';
import { useSheet } from '../../../hooks/App/useSheet';

export function PinSettings(): ReactElement {
  const navigation = useNavigation();
  const { toastStore } = useServices();
  const { pinnedCodes, unpinCountry } = usePins();
  const { isOpen, openSheet, closeSheet } = useSheet();
  const pinCount = pinnedCodes.length;
  const limit = MAX_PINNED_COUNTRIES;
  const hasPins = pinCount > 0;

  function deletePin(code: string): void {
    playSelectionHaptic();
    unpinCountry(code);
    const area = getAreaName(code);
    toastStore.getState().showToast(t`Unpinned ${area}.`);
  }

  return (
    <>
      <RowGroup
        title={t`Pinned countries`}
        footnote={
          hasPins
            ? t`${pinCount} of ${limit}. Swipe left to delete one.`
            : t`Pinned countries are starred in Overview and compared with yours.`
        }
      >
        {pinnedCodes.map((code) => (
          <PinnedCountryRow key={code} code={code} onDelete={() => deletePin(code)} />
        ))}
        <ListRow title={t`Pin countries`} icon="add" onPress={openSheet} />
        {hasPins && (
          <ListRow
            title={t`Compare pins`}
            icon="chevron-forward"
            onPress={() => navigation.navigate('Compare')}
          />
        )}
      </RowGroup>
      {isOpen && <PinPickerSheet onClose={closeSheet} />}
    </>
  );
}
