import { msg, t } from '@lingui/core/macro';
import type { Facility } from '../../../domain/reserves/Facility';
import { getFacilityFill } from '../../../domain/reserves/reserves';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import type { Figure } from '../Common/Figure';
import { explainFill } from '../Gas/gasFigures';
import { formatFill, formatGasDay } from '../Gas/gasLabels';

export const POOLED_STORAGE_NOTE = msg`This entry stands for several sites, with one level for all.`;

/** A facility's capacity or level. */
export function formatVolume(value: number | null, unit: string, formatter: Formatter): string {
  return appendUnit(formatter.formatTWh(value), unit);
}

function formatStatement(facility: Facility, date: string, formatter: Formatter): string {
  const { name, capacityUnit, pooled } = facility;
  const area = getAreaName(facility.country);
  const stored = formatVolume(facility.level, capacityUnit, formatter);
  const fillPct = getFacilityFill([facility]);
  if (fillPct === null) {
    return pooled
      ? t`${area}: the gas storage pool ${name} held ${stored} on gas day ${date}`
      : t`${area}: the gas storage site ${name} held ${stored} on gas day ${date}`;
  }
  const fill = formatFill(fillPct, formatter);
  const capacity = formatVolume(facility.capacity, capacityUnit, formatter);
  return pooled
    ? t`${area}: the gas storage pool ${name} held ${stored} on gas day ${date}, ${fill} of its ${capacity} capacity`
    : t`${area}: the gas storage site ${name} held ${stored} on gas day ${date}, ${fill} of its ${capacity} capacity`;
}

export function describeStorageLevel(facility: Facility, formatter: Formatter): Figure | null {
  const { name, country, level, levelDate, capacity, capacityUnit, pooled } = facility;
  if (level === null || levelDate === null) return null;
  const fillPct = getFacilityFill([facility]);
  const fill = formatFill(fillPct, formatter);
  const stored = formatVolume(level, capacityUnit, formatter);
  const date = formatter.formatFullDate(levelDate);
  const meaning = t`The gas in this storage at the end of the gas day, against the most that it can hold for use.`;
  return {
    title: t`Storage level`,
    areaName: `${name}, ${getAreaName(country)}`,
    headline: fillPct === null ? stored : t`${fill} full`,
    period: formatGasDay(date),
    meaning: pooled ? `${meaning} ${translate(POOLED_STORAGE_NOTE)}` : meaning,
    arithmetic: [
      fillPct === null
        ? t`${stored} stored, as reported`
        : explainFill({ level, capacity, fullPct: fillPct, unit: capacityUnit }, formatter),
    ],
    statement: formatStatement(facility, date, formatter),
    qualifiers: facility.estimated ? ['estimate'] : [],
  };
}
