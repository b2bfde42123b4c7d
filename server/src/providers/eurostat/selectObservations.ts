import { halfYearSchema, monthSchema } from '../../../../src/domain/shared/fields';
import type { DecodeContext } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { quoteText } from '../shared/text';
import { AREAS_BY_GEO_CODE, type Query } from './queries';
import { listCodes, type Dataset } from './readDataset';

export interface Observation {
  area: string;
  period: string;
  /** The cell's code in each dimension. */
  codes: Record<string, string | undefined>;
  value: number;
  isEstimated: boolean;
}

const PERIOD_SCHEMAS = { monthly: monthSchema, 'half-yearly': halfYearSchema };

/** `e` is estimated and `p` provisional. Letters combine, and confidentiality follows a `|`. */
const ESTIMATE_FLAG_PATTERN = /^[^|]*[ep]/;

function createMismatchError(query: Query, cause: string): ProviderError {
  return new ProviderError(
    'permanent',
    `The response does not match ${query.datasetCode}: ${cause}`,
  );
}

function listAcceptedCodes({ filters, fallbackFilters }: Query): [string, string[]][] {
  return Object.entries(filters).map(([name, codes]) => [
    name,
    [...codes, ...(fallbackFilters?.[name] ?? [])],
  ]);
}

function assertMatchesQuery(dataset: Dataset, query: Query): void {
  if (dataset.code !== undefined && dataset.code !== query.datasetCode) {
    throw createMismatchError(query, `it is the dataset ${quoteText(dataset.code)}`);
  }
  for (const [name, acceptedCodes] of listAcceptedCodes(query)) {
    if (!listCodes(dataset, name).some((code) => acceptedCodes.includes(code))) {
      throw createMismatchError(query, `it has no ${name} ${acceptedCodes.join(' or ')}`);
    }
  }
  if (!listCodes(dataset, 'geo').some((code) => AREAS_BY_GEO_CODE.has(code))) {
    throw createMismatchError(query, 'it has no supported country');
  }
  const periods = listCodes(dataset, 'time');
  const periodSchema = PERIOD_SCHEMAS[query.frequency];
  if (periods.length === 0 || !periods.every((period) => periodSchema.safeParse(period).success)) {
    throw createMismatchError(query, `its periods are not ${query.frequency}`);
  }
  const selectedNames = [...Object.keys(query.filters), 'geo', 'time'];
  for (const { name, codes } of dataset.dimensions) {
    if (codes.length > 1 && !selectedNames.includes(name)) {
      throw createMismatchError(query, `it is split by the unknown dimension ${quoteText(name)}`);
    }
  }
}

/** Eurostat drops an unknown code among known ones without an error. */
function warnAboutDroppedCodes(dataset: Dataset, query: Query, context: DecodeContext): void {
  for (const [name, requestedCodes] of Object.entries({ ...query.filters, geo: query.geoCodes })) {
    const returnedCodes = new Set(listCodes(dataset, name));
    const droppedCodes = requestedCodes.filter((code) => !returnedCodes.has(code));
    if (droppedCodes.length > 0) {
      context.logWarning(`${query.datasetCode} lacks the ${name} codes ${droppedCodes.join(', ')}`);
    }
  }
}

function decodeFlatIndex(dataset: Dataset, flatIndex: number): Observation['codes'] {
  return Object.fromEntries(
    dataset.dimensions.map(({ name, codes, stride }) => [
      name,
      codes[Math.floor(flatIndex / stride) % codes.length],
    ]),
  );
}

/** The query's cells that have a value. It walks the values, never the far larger grid of cells. */
export function selectObservations(
  dataset: Dataset,
  query: Query,
  context: DecodeContext,
): Observation[] {
  assertMatchesQuery(dataset, query);
  if (dataset.isFetched) warnAboutDroppedCodes(dataset, query, context);

  const acceptedCodes = listAcceptedCodes(query);
  const cellCount = dataset.dimensions.reduce((product, { codes }) => product * codes.length, 1);
  const observations: Observation[] = [];
  for (const [key, value] of Object.entries(dataset.values)) {
    if (!/^\d{1,15}$/.test(key) || Number(key) >= cellCount) {
      throw new ProviderError('transient', `The value index ${quoteText(key)} is out of range`);
    }
    const codes = decodeFlatIndex(dataset, Number(key));
    const area = AREAS_BY_GEO_CODE.get(codes.geo ?? '');
    const isSelected = acceptedCodes.every(([name, accepted]) =>
      accepted.includes(codes[name] ?? ''),
    );
    if (value === null || !area || !codes.time || !isSelected) continue;
    const flag = dataset.flags[key];
    const isEstimated = typeof flag === 'string' && ESTIMATE_FLAG_PATTERN.test(flag);
    observations.push({ area, period: codes.time, codes, value, isEstimated });
  }
  return observations;
}
