import zoneMetadata from 'moment-timezone/data/meta/latest.json';
import { COUNTRIES } from '../../../../src/domain/places/countries';
import { findTimeZoneCountryCode } from '../../../../src/domain/places/timeZoneCountries';

test.each(COUNTRIES.map(({ code }) => code))('one of the IANA zones of %s leads to it', (code) => {
  expect(zoneMetadata.countries[code].zones.map(findTimeZoneCountryCode)).toContain(code);
});
