import { t } from '@lingui/core/macro';
import type { Facility } from '../../../domain/reserves/Facility';
import { getFacilityFill } from '../../../domain/reserves/reserves';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';
import { formatFill, formatGasDay } from '../Gas/gasLabels';
import { getLngOriginNote } from '../Gas/importLabels';
import { getSendOutLabel } from '../Gas/lngFigures';
import { describeStorageLevel, formatVolume } from './storageFigures';

export function describeTankLevel(facility: Facility, formatter: Formatter): Figure | null {
  const storageFigure = describeStorageLevel(facility, formatter);
  if (!storageFigure) return null;
  const { name, level, capacityUnit } = facility;
  const area = getAreaName(facility.country);
  const date = formatter.formatFullDate(facility.levelDate!);
  const stored = formatVolume(level, capacityUnit, formatter);
  const capacity = formatVolume(facility.capacity, capacityUnit, formatter);
  const fillPct = getFacilityFill([facility]);
  const fill = formatFill(fillPct, formatter);
  return {
    ...storageFigure,
    title: t`Tank level`,
    meaning: t`The LNG in this terminal’s tanks at the end of the gas day, against their size. It swings with each ship.`,
    statement:
      fillPct === null
        ? t`${area}, ${name}: the tanks held ${stored} on gas day ${date}`
        : t`${area}, ${name}: the tanks held ${stored} on gas day ${date}, ${fill} of their ${capacity} capacity`,
  };
}

export function describeTerminalSendOut(facility: Facility, formatter: Formatter): Figure | null {
  const { name, levelDate, sendOutTWh = null } = facility;
  if (sendOutTWh === null || levelDate === null) return null;
  const area = getAreaName(facility.country);
  const date = formatter.formatFullDate(levelDate);
  const sent = formatVolume(sendOutTWh, 'TWh', formatter);
  return {
    title: getSendOutLabel(),
    areaName: `${name}, ${area}`,
    period: formatGasDay(date),
    headline: sent,
    meaning: [
      t`The gas that this terminal fed into the grid during the gas day.`,
      getLngOriginNote(),
    ].join(' '),
    arithmetic: [t`${sent} sent out, as reported`],
    statement: t`${area}, ${name}: the terminal sent out ${sent} on gas day ${date}`,
    qualifiers: facility.estimated ? ['estimate'] : [],
  };
}
