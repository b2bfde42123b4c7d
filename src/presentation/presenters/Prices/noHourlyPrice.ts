import { t } from '@lingui/core/macro';
import type { Country } from '../../../domain/places/Country';
import { getAreaName } from '../../i18n/placeNames';
import { getNoPriceMessage } from '../../messages';

/** `isZoneSpecific` says that another of the country's zones has a price. */
export function formatNoHourlyPriceLine(country: Country, isZoneSpecific: boolean): string {
  if (country.biddingZone === null) return getNoPriceMessage(country);
  if (isZoneSpecific) return t`We can't show this zone's hourly prices yet.`;
  // The one supported name that takes an article in English.
  if (country.code === 'NL') return t`We can't show the Netherlands' hourly prices yet.`;
  const area = getAreaName(country.code);
  return t({
    message: `We can't show ${area}'s hourly prices yet.`,
    comment:
      '{area} is a country in the nominative, with no article, and cannot be declined. Write "{area}: …" unless your language needs neither',
  });
}
