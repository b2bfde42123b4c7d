import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import memoize from 'lodash/memoize';
import { EU_AREA, LNG_AREA } from '../../domain/places/areas';
import { getActiveAreaNames } from './activeLanguage';
import englishAreaNames from './areaNames/en.json';
import { translate } from './translate';

/** The bidding zones that are not one whole country. */
const ZONE_NAMES: Record<string, MessageDescriptor> = {
  'DE-LU': msg`Germany and Luxembourg`,
  DK1: msg`West Denmark, Aarhus`,
  DK2: msg`East Denmark, Copenhagen`,
  'IE(SEM)': msg`Island of Ireland`,
  'IT-Calabria': msg`Calabria`,
  'IT-Centre-North': msg`Centre-North Italy, Florence`,
  'IT-Centre-South': msg`Centre-South Italy, Rome`,
  'IT-North': msg`North Italy, Milan`,
  'IT-Sardinia': msg`Sardinia`,
  'IT-Sicily': msg`Sicily`,
  'IT-South': msg`South Italy, Bari`,
  NO1: msg`East Norway, Oslo`,
  NO2: msg`South Norway, Kristiansand`,
  NO3: msg`Central Norway, Trondheim`,
  NO4: msg`North Norway, Tromsø`,
  NO5: msg`West Norway, Bergen`,
  SE1: msg`North Sweden, Luleå`,
  SE2: msg`North-Central Sweden, Sundsvall`,
  SE3: msg`South-Central Sweden, Stockholm`,
  SE4: msg`South Sweden, Malmö`,
};

const getCollator = memoize((locale: string) => new Intl.Collator(locale));

/** "Germany", in the nominative and without an article. An unknown code is its own name. */
export function getAreaName(code: string): string {
  if (code === EU_AREA) return t({ message: 'EU', comment: 'The European Union' });
  if (code === LNG_AREA) return t({ message: 'LNG', comment: 'Liquefied natural gas' });
  return getActiveAreaNames()[code] ?? code;
}

/** For CSV, whose values are the same in every language, and for search. */
export function getEnglishAreaName(code: string): string {
  return (englishAreaNames as Record<string, string>)[code] ?? code;
}

/** "West Denmark, Aarhus". */
export function getZoneName(zoneCode: string): string {
  const message = ZONE_NAMES[zoneCode];
  return message ? translate(message) : getAreaName(zoneCode);
}

/** Orders displayed names as the active language does. */
export function compareNames(first: string, second: string): number {
  return getCollator(i18n.locale).compare(first, second);
}

export function compareAreaNames(firstCode: string, secondCode: string): number {
  return compareNames(getAreaName(firstCode), getAreaName(secondCode));
}
