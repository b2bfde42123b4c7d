import type { Facility } from '../../../domain/reserves/Facility';
import type { NationalOil, Reserve } from '../../../domain/reserves/Reserve';
import { formatVolume } from '../../../domain/format/amounts';
import { MISSING } from '../../i18n/numberFormatter';
import { formatFullDate } from '../../../domain/format/times';
import { getAreaName } from '../../../domain/places/areas';
import type { Figure } from '../Common/Figure';
import {
  describeCoalCover,
  describeCoalStock,
  describeOilCover,
  describeOilStock,
  describeStorageLevel,
  findSoleCoalFuel,
  POOLED_STORAGE_NOTE,
} from './reserveFigures';
import { RESERVE_TYPE_NAMES } from './reserveTables';

/** What a reserve's sheet shows. */
export interface ReserveDetails {
  /** A null figure is missing. */
  figures: [label: string, figure: Figure | null][];
  facts: [label: string, value: string][];
  note: string | null;
}

const TERMINAL_NOTE =
  'No official source gives the stock of a single terminal. These figures are for the whole country.';

function listFacilityFacts(facility: Facility): ReserveDetails['facts'] {
  const { capacityUnit, levelDate } = facility;
  return [
    ['Type', RESERVE_TYPE_NAMES[facility.kind]],
    ['Operator', facility.operator ?? MISSING],
    ['Country', getAreaName(facility.country)],
    ['Capacity', formatVolume(facility.capacity, capacityUnit)],
    ['Current level', formatVolume(facility.level, capacityUnit)],
    ['Last update', levelDate === null ? MISSING : formatFullDate(levelDate)],
  ];
}

/** Gives the full name where the title is a short one. */
function getStorageNote(title: string, { name, pooled }: Facility): string | null {
  const sentences = [name !== title && `${name}.`, pooled && POOLED_STORAGE_NOTE];
  return sentences.filter(Boolean).join(' ') || null;
}

function listOilFigures(country: string, oil: NationalOil): ReserveDetails['figures'] {
  return [
    ['National stock', oil.thousandTonnes && describeOilStock(country, oil.thousandTonnes)],
    ['National cover', oil.emergencyDays && describeOilCover(country, oil.emergencyDays)],
  ];
}

export function getReserveDetails(reserve: Reserve): ReserveDetails {
  switch (reserve.kind) {
    case 'gas_storage':
      return {
        figures: [['Storage level', describeStorageLevel(reserve.facility)]],
        facts: listFacilityFacts(reserve.facility),
        note: getStorageNote(reserve.name, reserve.facility),
      };
    case 'oil_terminal':
      return {
        figures: listOilFigures(reserve.country, reserve.oil),
        facts: listFacilityFacts(reserve.facility),
        note: TERMINAL_NOTE,
      };
    case 'oil_stock':
      return { figures: listOilFigures(reserve.country, reserve.oil), facts: [], note: null };
    case 'coal_stock': {
      const soleFuel = findSoleCoalFuel(reserve.coal);
      return {
        figures: [
          ['Coal stock', describeCoalStock(reserve.coal)],
          ['Days of cover', describeCoalCover(reserve.coal)],
        ],
        facts: [],
        note: soleFuel && `Only ${soleFuel} is reported.`,
      };
    }
  }
}
