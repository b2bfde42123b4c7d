import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { moment } from '../../domain/time/zonedMoment';
import { translate } from './translate';

const ZONE_ABBREVIATIONS: Record<string, MessageDescriptor> = {
  WET: msg({ message: 'WET', comment: 'Western European Time, abbreviated as the press does' }),
  WEST: msg({ message: 'WEST', comment: 'Western European Summer Time' }),
  CET: msg({ message: 'CET', comment: 'Central European Time, abbreviated as the press does' }),
  CEST: msg({ message: 'CEST', comment: 'Central European Summer Time' }),
  EET: msg({ message: 'EET', comment: 'Eastern European Time, abbreviated as the press does' }),
  EEST: msg({ message: 'EEST', comment: 'Eastern European Summer Time' }),
};

export function getZoneAbbreviation(instantMs: number, timeZone: string): string {
  const abbreviation = moment.tz(instantMs, timeZone).zoneAbbr();
  const message = ZONE_ABBREVIATIONS[abbreviation];
  return message ? translate(message) : abbreviation;
}
