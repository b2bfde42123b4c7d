import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { findTimeZoneCountryCode } from '../../../../domain/places/timeZoneCountries';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { getAreaName } from '../../../i18n/placeNames';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { Banner } from '../../molecules/Screen/Banner';

interface Props {
  fallbackCode: string;
  onOpenPicker(): void;
}

function getSuggestionTitle(code: string): string {
  const area = getAreaName(code);
  return t({ message: `My country: ${area}`, comment: "Button that sets the user's own country" });
}

/**
 * Asks for the user's country where the device's region is not covered. Android takes its region
 * from the language, such as US English, so the time zone's country is offered in one tap.
 */
export function CountryFallbackBanner({ fallbackCode, onOpenPicker }: Props): ReactElement {
  const suggestedCode = findTimeZoneCountryCode(useDeviceTime().timeZone);
  const [, setCountryOverride] = usePreference('countryOverride');
  const area = getAreaName(fallbackCode);
  return (
    <Banner
      icon="flag-outline"
      message={t({
        message: `Showing ${area} for now. Tap to choose your country.`,
        comment:
          'The name is in the nominative. Write "Shown for now: Germany" if it would need a case',
      })}
      onPress={onOpenPicker}
      action={
        suggestedCode !== undefined && (
          <ActionButton
            isPrimary
            icon="checkmark"
            title={getSuggestionTitle(suggestedCode)}
            onPress={() => setCountryOverride(suggestedCode)}
          />
        )
      }
    />
  );
}
