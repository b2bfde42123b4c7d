import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PINNED_COUNTRIES } from '../../../../domain/preferences/Preferences';
import { COUNTRIES } from '../../../../domain/places/countries';
import { usePins } from '../../../hooks/Preferences/usePins';
import { PIN_LIMIT_MESSAGE } from '../../../messages';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { CountryChips } from '../../molecules/Compare/CountryChips';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { Sheet } from '../Sheet/Sheet';

interface Props {
  onClose(): void;
}

/** Pins and unpins several countries in one go. Each tap is saved at once. */
export function PinPickerSheet({ onClose }: Props): ReactElement {
  const { pinnedCodes, isLimitReached, togglePin } = usePins();
  return (
    <Sheet isFullHeight title="Pin countries" onClose={onClose}>
      <View style={layout.row}>
        <AppText variant="subtitle" color={palette.textSoft} aria-live="polite" style={layout.fill}>
          {isLimitReached
            ? PIN_LIMIT_MESSAGE
            : `${pinnedCodes.length} of ${MAX_PINNED_COUNTRIES} pinned`}
        </AppText>
        <ActionButton icon="checkmark" title="Done" onPress={onClose} />
      </View>
      <CountryChips
        label="Pinned countries"
        countries={COUNTRIES}
        selectedCodes={pinnedCodes}
        isLimitReached={isLimitReached}
        onToggle={togglePin}
      />
    </Sheet>
  );
}
