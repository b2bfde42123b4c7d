import type { Coordinates } from '../../../../src/domain/places/Country';
import type { Facility } from '../../../../src/domain/reserves/Facility';
import type { FacilityBatch } from '../../datasets/facilities/FacilityBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { Revised } from '../../datasets/shared/revision';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { sanitizeText } from '../shared/text';
import { isInRange, normalizeRows, type RowRules } from '../shared/values';
import { findCountryCode, readReport, type ReportRow } from './readReport';
import { findStorageSite } from './storageSites';

const EIC_PATTERN = /^[\dA-Z-]{16}$/i;

/** GIE's prefixes for a virtual storage, which pools several sites. */
const POOL_NAME_PATTERN = /^(VGS|VSP)\b/;

const FACILITY_RULES: RowRules<Facility> = {
  getKey: ({ id }) => id,
  ranges: { capacity: VALUE_RANGES.gasVolume, level: VALUE_RANGES.gasVolume },
};

interface FacilityRow extends ReportRow {
  country: string | undefined;
  operator: string | undefined;
}

/**
 * In a tree, a facility is two levels below its country. On its own, it is recognised by its `url`,
 * `facility/country/operator`. `ancestors` starts with the parent.
 */
function collectFacilityRows(rows: ReportRow[], ancestors: ReportRow[] = []): FacilityRow[] {
  const [parent, grandparent] = ancestors;
  const treeCountry = grandparent && findCountryCode(grandparent.code);
  return rows.flatMap((row) => {
    const [, urlCountry = '', urlOperator] = row.url?.split('/', 3) ?? [];
    if (!treeCountry && !urlOperator) {
      return collectFacilityRows(row.children ?? [], [row, ...ancestors]);
    }
    const operator = parent?.name ? cleanName(parent.name) : undefined;
    return [{ ...row, country: treeCountry ?? findCountryCode(urlCountry), operator }];
  });
}

/** Removes footnote numbers such as "(5)" and a remark after "//". */
function cleanName(name: string): string {
  return sanitizeText(name)
    .replace(/\/\/.*| ?\(\d{1,2}\)/g, '')
    .trim();
}

function isOpen(row: ReportRow): boolean {
  return row.status !== 'N' && row.workingGasVolume !== null && row.workingGasVolume !== 0;
}

/** Status N and "-" mean "no data", which says nothing about whether the site operates. */
function isClosed(row: ReportRow): boolean {
  return row.status !== 'N' && row.workingGasVolume === 0;
}

function isUnreported(row: ReportRow): boolean {
  return row.status === 'N' || row.gasInStorage === null;
}

/** The median, so that one mistyped date does not date the whole listing. */
function findListingDay(rows: ReportRow[]): string | undefined {
  return rows.map((row) => row.gasDayStart).sort()[Math.floor(rows.length / 2)];
}

/** One EIC can appear on several days, or under both its former and its present operator. */
function selectCurrentRows(rows: FacilityRow[]): FacilityRow[] {
  const sortedRows = rows.toSorted(
    (rowA, rowB) =>
      rowA.gasDayStart.localeCompare(rowB.gasDayStart) ||
      Number(isOpen(rowA)) - Number(isOpen(rowB)),
  );
  return [...new Map(sortedRows.map((row) => [row.code, row])).values()];
}

function findStatedPosition({ latitude: lat, longitude: lon }: ReportRow): Coordinates | undefined {
  if (lat === null || lon === null) return undefined;
  const isInEurope =
    isInRange(lat, VALUE_RANGES.latitude) && isInRange(lon, VALUE_RANGES.longitude);
  return isInEurope ? { lat, lon } : undefined;
}

function buildFacility(row: FacilityRow, context: DecodeContext): (Facility & Revised) | null {
  const site = findStorageSite(row.code);
  const position = findStatedPosition(row) ?? site;
  if (!position || !row.country) {
    context.logWarning(`Skipped the facility ${row.code}: its position or country is unknown`);
    return null;
  }
  const name = cleanName(row.name ?? '') || row.code;
  return {
    id: row.code,
    kind: 'gas_storage',
    name,
    operator: row.operator ?? site?.operator ?? null,
    country: row.country,
    lat: position.lat,
    lon: position.lon,
    capacity: row.workingGasVolume,
    capacityUnit: 'TWh',
    level: row.gasInStorage,
    levelDate: row.gasInStorage === null ? null : row.gasDayStart,
    pooled: site?.pooled ?? POOL_NAME_PATTERN.test(name),
    estimated: row.status === 'E',
    ...toRevision(row.updatedAt),
  };
}

export function decodeFacilities(
  response: ProviderResponse,
  context: DecodeContext,
): FacilityBatch[] {
  const report = readReport(response);
  if (report.rows.length === 0) return [];

  const facilityRows = collectFacilityRows(report.rows);
  const identifiedRows = facilityRows.filter((row) => EIC_PATTERN.test(row.code));
  if (identifiedRows.length === 0) {
    throw new ProviderError('transient', 'The response has no row for a storage facility');
  }
  if (identifiedRows.length < facilityRows.length) {
    context.logWarning('Skipped a facility whose code is not an EIC');
  }

  const currentRows = selectCurrentRows(identifiedRows);
  const facilities = currentRows.filter(isOpen).flatMap((row) => buildFacility(row, context) ?? []);
  return [
    {
      dataset: 'facilities',
      rows: normalizeRows(facilities, FACILITY_RULES, context),
      closedIds: currentRows.filter(isClosed).map((row) => row.code),
      unreportedIds: currentRows.filter(isUnreported).map((row) => row.code),
      gasDay: findListingDay(currentRows),
    },
  ];
}
