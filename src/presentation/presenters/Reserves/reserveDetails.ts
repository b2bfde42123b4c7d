import { t } from '@lingui/core/macro';
import type { LngYear } from '../../../domain/gas/lngYear';
import type { Facility } from '../../../domain/reserves/Facility';
import type { NationalOil, Reserve } from '../../../domain/reserves/Reserve';
import type { Formatter } from '../../i18n/Formatter';
import { MISSING } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import type { Figure } from '../Common/Figure';
import { describeLng, getSendOutLabel } from '../Gas/lngFigures';
import { describeCoalCover, describeCoalStock, findSoleFuelNote } from './coalFigures';
import { NO_STOCK_MESSAGES } from './layerMessages';
import { describeTankLevel, describeTerminalSendOut } from './lngTerminalFigures';
import { describeOilCover, describeOilStock } from './oilFigures';
import { getReserveName, RESERVE_TYPE_NAMES } from './reserveNames';
import { describeStorageLevel, formatVolume, POOLED_STORAGE_NOTE } from './storageFigures';

/** What a reserve's sheet shows. */
export interface ReserveDetails {
  /** A null figure is missing. */
  figures: { id: string; label: string; figure: Figure | null }[];
  facts: { id: string; label: string; value: string }[];
  /** One line in place of the facts that a site lacks. */
  missingFactsNote?: string;
  note: string | null;
}

function listFacilityFacts(facility: Facility, formatter: Formatter): ReserveDetails['facts'] {
  const { kind, operator, country, capacity, level, capacityUnit: unit, levelDate } = facility;
  const updateDate = levelDate === null ? MISSING : formatter.formatFullDate(levelDate);
  return [
    { id: 'type', label: t`Type`, value: translate(RESERVE_TYPE_NAMES[kind]) },
    {
      id: 'operator',
      label: t({ message: 'Operator', comment: 'The company that runs a site' }),
      value: operator ?? MISSING,
    },
    { id: 'country', label: t`Country`, value: getAreaName(country) },
    { id: 'capacity', label: t`Capacity`, value: formatVolume(capacity, unit, formatter) },
    { id: 'level', label: t`Current level`, value: formatVolume(level, unit, formatter) },
    { id: 'update', label: t`Last update`, value: updateDate },
  ];
}

/** A site with no measure at all gets one line instead of its empty fields. */
function foldFacilityFacts(
  facility: Facility,
  formatter: Formatter,
): Pick<ReserveDetails, 'facts' | 'missingFactsNote'> {
  const { operator, capacity, level, levelDate } = facility;
  const facts = listFacilityFacts(facility, formatter);
  if (capacity !== null || level !== null || levelDate !== null) return { facts };
  return {
    facts: facts.filter(({ value }) => value !== MISSING),
    missingFactsNote:
      operator === null
        ? t`Not given: operator, capacity, level, date`
        : t`Not given: capacity, level, date`,
  };
}

function getNationalLngFigure(
  lng: LngYear | null,
  formatter: Formatter,
): ReserveDetails['figures'][number] {
  return {
    id: 'national',
    label: translate(RESERVE_TYPE_NAMES.lng_stock),
    figure: lng && describeLng(lng, formatter),
  };
}

function getLngTerminalDetails(
  facility: Facility,
  lng: LngYear | null,
  formatter: Formatter,
): ReserveDetails {
  const ownFigures = [
    { id: 'level', label: t`Tank level`, figure: describeTankLevel(facility, formatter) },
    {
      id: 'send-out',
      label: getSendOutLabel(),
      figure: describeTerminalSendOut(facility, formatter),
    },
  ];
  return {
    figures: [...ownFigures.filter(({ figure }) => figure), getNationalLngFigure(lng, formatter)],
    ...foldFacilityFacts(facility, formatter),
    note: facility.level === null ? t`No level is reported for this site.` : null,
  };
}

/** Gives the full name where `title` is a short one. */
function getStorageNote(title: string, { name, pooled, level }: Facility): string | null {
  const sentences = [
    name !== title && `${name}.`,
    pooled && translate(POOLED_STORAGE_NOTE),
    level === null && t`No level is reported for this site.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

function listOilFigures(
  country: string,
  { thousandTonnes: stock, emergencyDays: cover }: NationalOil,
  formatter: Formatter,
): ReserveDetails['figures'] {
  return [
    {
      id: 'stock',
      label: t`National stock`,
      figure: stock && describeOilStock(country, stock, formatter),
    },
    {
      id: 'cover',
      label: t({ message: 'National cover', comment: 'How many days the oil stock would last' }),
      figure: cover && describeOilCover(country, cover, formatter),
    },
  ];
}

export function getReserveDetails(reserve: Reserve, formatter: Formatter): ReserveDetails {
  switch (reserve.kind) {
    case 'gas_storage': {
      const figure = describeStorageLevel(reserve.facility, formatter);
      return {
        figures: [{ id: 'level', label: t`Storage level`, figure }],
        ...foldFacilityFacts(reserve.facility, formatter),
        note: getStorageNote(getReserveName(reserve), reserve.facility),
      };
    }
    case 'lng_terminal':
      return getLngTerminalDetails(reserve.facility, reserve.lng, formatter);
    case 'lng_stock':
      return { figures: [getNationalLngFigure(reserve.lng, formatter)], facts: [], note: null };
    case 'oil_terminal':
      return {
        figures: listOilFigures(reserve.country, reserve.oil, formatter),
        ...foldFacilityFacts(reserve.facility, formatter),
        note: t`No official source gives the stock of a single terminal. These figures are for the whole country.`,
      };
    case 'oil_stock':
      return {
        figures: listOilFigures(reserve.country, reserve.oil, formatter),
        facts: [],
        note: null,
      };
    case 'coal_stock': {
      const { coal } = reserve;
      return {
        figures: [
          { id: 'stock', label: t`Coal stock`, figure: describeCoalStock(coal, formatter) },
          { id: 'cover', label: t`Days of cover`, figure: describeCoalCover(coal, formatter) },
        ],
        facts: [],
        note:
          coal.thousandTonnes === null ? translate(NO_STOCK_MESSAGES.coal) : findSoleFuelNote(coal),
      };
    }
  }
}
