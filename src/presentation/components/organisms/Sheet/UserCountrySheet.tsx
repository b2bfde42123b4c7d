import type { ReactElement } from 'react';
import { COUNTRIES } from '../../../../domain/places/countries';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { CountryPickerSheet } from './CountryPickerSheet';

interface Props {
  onClose(): void;
}

const COUNTRY_CODES = COUNTRIES.map((country) => country.code);

/** Sets the user's own country, which then wins over the device's region. */
export function UserCountrySheet({ onClose }: Props): ReactElement {
  const { country, isFallback } = useUserCountry();
  const [, setCountryOverride] = usePreference('countryOverride');
  return (
    <CountryPickerSheet
      areaCodes={COUNTRY_CODES}
      selectedCode={isFallback ? null : country.code}
      onSelect={setCountryOverride}
      onClose={onClose}
    />
  );
}
