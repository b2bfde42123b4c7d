import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Appliance } from '../../../domain/planning/Appliance';
import { countDecimals } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { translate } from '../../i18n/translate';

const BUILT_IN_NAMES: Record<string, MessageDescriptor> = {
  car: msg({ message: 'Car', comment: 'An electric car to charge. At most 20 characters' }),
  dishwasher: msg({ message: 'Dishwasher', comment: 'At most 20 characters' }),
  laundry: msg({ message: 'Laundry', comment: 'A load of washing. At most 20 characters' }),
  charging: msg({ message: 'Charging', comment: 'Charging a battery. At most 20 characters' }),
};

export function getApplianceName({ id, name }: Appliance): string {
  const builtInName = BUILT_IN_NAMES[id];
  return name ?? (builtInName ? translate(builtInName) : id);
}

/** A number that the user typed, with its own decimals. */
export function formatTypedNumber(value: number, formatter: Formatter): string {
  return formatter.formatNumber(value, countDecimals(value));
}

/** "3 h", "45 min" or "2 h 44 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (minutes === 0) return t({ message: `${hours} h`, comment: 'A number of hours' });
  return hours === 0 ? t`${minutes} min` : t`${hours} h ${minutes} min`;
}

/** "30 kWh at 11 kW" or "1 kWh over 3 h". */
export function formatNeeds({ energyKWh, draw }: Appliance, formatter: Formatter): string {
  const energy = formatTypedNumber(energyKWh, formatter);
  if ('powerKw' in draw) {
    const power = formatTypedNumber(draw.powerKw, formatter);
    return t({ message: `${energy} kWh at ${power} kW`, comment: 'Energy and charging power' });
  }
  const duration = formatDuration(draw.durationMinutes);
  return t({ message: `${energy} kWh over ${duration}`, comment: '{duration} is like "3 h"' });
}

export function getReadyByLabel(): string {
  return t({ message: 'Ready by', comment: 'Labels the time by which an appliance must finish' });
}

/** "Car, ready by 07:00", or the name alone. */
export function formatApplianceSummary(appliance: Appliance, formatter: Formatter): string {
  const name = getApplianceName(appliance);
  if (appliance.readyByMinute === null) return name;
  const time = formatter.formatTimeOfDay(appliance.readyByMinute);
  return t({ message: `${name}, ready by ${time}`, comment: '{name} is an appliance' });
}
