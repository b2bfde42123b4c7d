import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COUNTRIES } from '../../../../domain/places/countries';
import { MAX_PINNED_COUNTRIES } from '../../../../domain/preferences/Preferences';
import { usePins } from '../../../hooks/Preferences/usePins';
import { compareAreaNames } from '../../../i18n/placeNames';
import { getPinLimitMessage } from '../../../messages';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AnnouncedText } from '../../atoms/Common/AnnouncedText';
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
  const pinCount = pinnedCodes.length;
  const limit = MAX_PINNED_COUNTRIES;
  const countries = [...COUNTRIES].sort((a, b) => compareAreaNames(a.code, b.code));
  return (
    <Sheet isFullHeight title={t`Pin countries`} onClose={onClose}>
      {(slideAway) => (
        <>
          <View style={layout.row}>
            <AnnouncedText
              isSilentOnMount
              variant="subtitle"
              color={palette.textSoft}
              style={layout.fill}
            >
              {isLimitReached
                ? getPinLimitMessage()
                : t({
                    message: `${pinCount} of ${limit} pinned`,
                    comment: 'How many countries the user has pinned',
                  })}
            </AnnouncedText>
            <ActionButton icon="checkmark" title={t`Done`} onPress={slideAway} />
          </View>
          <CountryChips
            label={t`Pinned countries`}
            countries={countries}
            selectedCodes={pinnedCodes}
            isLimitReached={isLimitReached}
            onToggle={togglePin}
          />
        </>
      )}
    </Sheet>
  );
}
