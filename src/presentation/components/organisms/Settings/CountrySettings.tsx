import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { findCountry } from '../../../../domain/places/countries';
import { useServices } from '../../../hooks/App/useServices';
import { useSheet } from '../../../hooks/App/useSheet';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { useWithheldZones } from '../../../hooks/Prices/useWithheldZones';
import { useZone } from '../../../hooks/Prices/useZone';
import { getAreaName, getZoneName } from '../../../i18n/placeNames';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { UserCountrySheet } from '../Sheet/UserCountrySheet';
import { ZonePickerSheet } from '../Sheet/ZonePickerSheet';

export function CountrySettings(): ReactElement {
  const { country } = useUserCountry();
  const { zone, isUndecided } = useZone(country);
  const { doesZoneMatter } = useWithheldZones(country);
  const [countryOverride, setCountryOverride] = usePreference('countryOverride');
  const deviceCountry = useStore(useServices().deviceStore, (state) =>
    findCountry(state.regionCode),
  );
  const deviceRegion = deviceCountry && getAreaName(deviceCountry.code);
  const countrySheet = useSheet();
  const zoneSheet = useSheet();
  return (
    <>
      <RowGroup
        title={t`Your country`}
        footnote={
          deviceRegion
            ? t`This device's region: ${deviceRegion}.`
            : t`This device's region is not covered, so choose a country yourself.`
        }
      >
        <ListRow
          title={t`Country`}
          value={getAreaName(country.code)}
          icon="chevron-forward"
          onPress={countrySheet.openSheet}
        />
        {zone && doesZoneMatter && (
          <ListRow
            title={t`Price zone`}
            value={getZoneName(zone.code)}
            detail={isUndecided ? t`Shown until you choose your own.` : undefined}
            icon="chevron-forward"
            onPress={zoneSheet.openSheet}
          />
        )}
        <ListRow
          title={t`Reset to device country`}
          icon="refresh"
          isDisabled={countryOverride === null}
          onPress={() => setCountryOverride(null)}
        />
      </RowGroup>
      {countrySheet.isOpen && <UserCountrySheet onClose={countrySheet.closeSheet} />}
      {zoneSheet.isOpen && <ZonePickerSheet country={country} onClose={zoneSheet.closeSheet} />}
    </>
  );
}
