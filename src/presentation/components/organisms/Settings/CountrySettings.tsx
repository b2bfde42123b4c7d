import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { findCountry } from '../../../../domain/places/countries';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useServices } from '../../../hooks/App/useServices';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { useZone } from '../../../hooks/Prices/useZone';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { UserCountrySheet } from '../Sheet/UserCountrySheet';
import { ZonePickerSheet } from '../Sheet/ZonePickerSheet';

export function CountrySettings(): ReactElement {
  const { country } = useUserCountry();
  const { zone, isUndecided } = useZone(country);
  const [countryOverride, setCountryOverride] = usePreference('countryOverride');
  const deviceCountry = useStore(useServices().deviceStore, (state) =>
    findCountry(state.regionCode),
  );
  const [openSheet, setOpenSheet] = useState<'country' | 'zone' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <RowGroup
        title="Your country"
        footnote={
          deviceCountry
            ? `This device's region is ${deviceCountry.name}.`
            : "This device's region is not covered, so choose a country yourself."
        }
      >
        <ListRow
          title="Country"
          value={country.name}
          icon="chevron-forward"
          onPress={() => setOpenSheet('country')}
        />
        {zone && country.zones.length > 1 && (
          <ListRow
            title="Price zone"
            value={zone.name}
            detail={isUndecided ? 'Shown until you choose your own.' : undefined}
            icon="chevron-forward"
            onPress={() => setOpenSheet('zone')}
          />
        )}
        <ListRow
          title="Reset to device country"
          icon="refresh"
          isDisabled={countryOverride === null}
          onPress={() => setCountryOverride(null)}
        />
      </RowGroup>
      {openSheet === 'country' && <UserCountrySheet onClose={closeSheet} />}
      {openSheet === 'zone' && <ZonePickerSheet country={country} onClose={closeSheet} />}
    </>
  );
}
