import type { Country } from '../../../domain/places/Country';
import { resolveZone, type ZoneChoice } from '../../../domain/preferences/userCountry';
import { usePreference } from '../Preferences/usePreference';

interface RememberedZone extends ZoneChoice {
  chooseZone(zoneCode: string): void;
}

/** The bidding zone that the user chose for `country`, or else its default. */
export function useZone(country: Country): RememberedZone {
  const [zones, setZones] = usePreference('zones');
  return {
    ...resolveZone(country, zones),
    chooseZone: (zoneCode) => setZones((current) => ({ ...current, [country.code]: zoneCode })),
  };
}
