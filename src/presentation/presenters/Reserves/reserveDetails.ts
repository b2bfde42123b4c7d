import { t } from '@lingui/core/macro';
import type { Facility } from '../../../domain/reserves/Facility';
import type { NationalOil, Reserve } from '../../../domain/reserves/Reserve';
import type { Formatter } from '../../i18n/Formatter';
import { MISSING } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import type { Figure } from '../Common/Figure';
import { describeCoalCover, describeCoalStock, findSoleFuelNote } from './coalFigures';
import { describeOilCover, describeOilStock } from './oilFigures';
import { getReserveName, RESERVE_TYPE_NAMES } from './reserveNames';
import { describeStorageLevel, formatVolume, POOLED_STORAGE_NOTE } from './storageFigures';

/** What a reserve's sheet shows. */
export interface ReserveDetails {
  /** A null figure is missing. */
  figures: { id: string; label: string; figure: Figure | null }[];
  facts: { id: string; label: string; value: string }[];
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
        facts: listFacilityFacts(reserve.facility, formatter),
        note: getStorageNote(getReserveName(reserve), reserve.facility),
      };
    }
    case 'oil_terminal':
      return {
        figures: listOilFigures(reserve.country, reserve.oil, formatter),
        facts: listFacilityFacts(reserve.facility, formatter),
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
        note: findSoleFuelNote(coal),
      };
    }
  }
}
