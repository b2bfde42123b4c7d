// Energy-Charts responses. Each builder gives null when nothing is published for the span.
import { sum } from 'd3-array';
import type { Country } from '../../../src/domain/places/Country';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { MARKET_TIME_ZONE, type TimeSpan } from '../../../src/domain/time/marketTime';
import { moment } from '../../../src/domain/time/zonedMoment';
import { getSampleGeneration } from '../model/generation';
import { roundTo } from '../model/math';
import { getSampleNetFlow, listReportedNeighbours, POWER_FLOW_STEP_MS } from '../model/powerFlows';
import {
  getNewestPriceDate,
  getSamplePrices,
  getZoneCountry,
  listMarketDates,
} from '../model/prices';
import type { SampleContext } from '../model/SampleContext';
import { listIntervalStarts, truncateSpan } from '../model/SampleSeries';
import { RENEWABLE_TECHNOLOGIES, type Technology } from '../model/technologies';
import { getProviderCountryName } from '../../../server/src/providers/shared/countryNames';

const PUBLICATION_LAG_MS = 150 * MINUTE_MS;

const OPEN_LICENCE = 'CC BY 4.0 (creativecommons.org/licenses/by/4.0)';
const RESTRICTED_LICENCE = 'These prices are for private and internal use only.';
// prettier-ignore
const OPEN_PRICE_ZONES = new Set([
  'AT', 'BE', 'CH', 'CZ', 'DE-LU', 'DK1', 'DK2', 'FR', 'HU', 'IT-North', 'NL', 'NO2', 'PL', 'SE4', 'SI',
]);

const EASTERN_TIME_COUNTRIES = new Set(['BG', 'CY', 'EE', 'FI', 'GR', 'LT', 'LV', 'RO']);
const WESTERN_TIME_COUNTRIES = new Set(['IE', 'PT']);

const SERIES_NAMES: Record<Technology, string> = {
  solar: 'Solar',
  windOnshore: 'Wind onshore',
  windOffshore: 'Wind offshore',
  runOfRiver: 'Hydro Run-of-River',
  reservoir: 'Hydro water reservoir',
  pumpedStorage: 'Hydro pumped storage',
  biomass: 'Biomass',
  nuclear: 'Nuclear',
  gas: 'Fossil gas',
  hardCoal: 'Fossil hard coal',
  lignite: 'Fossil brown coal / lignite',
  oil: 'Fossil oil',
  waste: 'Waste',
  other: 'Others',
};

interface Column {
  id?: string;
  name: string;
  unit?: string;
  values: (number | null)[];
}

interface Table {
  endpoint: string;
  country: Country;
  zone?: string;
  unit: string;
  licence?: string;
  /** Null when the rows have different lengths. */
  stepMs: number | null;
  startsMs: number[];
  columns: Column[];
}

export function getCountryTimeZone({ code }: Country): string {
  if (EASTERN_TIME_COUNTRIES.has(code)) return 'Europe/Helsinki';
  return WESTERN_TIME_COUNTRIES.has(code) ? 'Europe/Lisbon' : MARKET_TIME_ZONE;
}

function buildEnvelope(table: Table, nowMs: number): string | null {
  if (table.startsMs.length === 0) return null;
  const timeZone = getCountryTimeZone(table.country);
  const columns = table.columns.map((column) => ({
    id: column.name.toLowerCase().replace(/[^a-z]+/g, '_'),
    ...column,
  }));
  const data = table.startsMs.map((startMs, index) => ({
    timestamp: moment.tz(startMs, timeZone).format('YYYY-MM-DDTHH:mm:ssZ'),
    values: Object.fromEntries(columns.map(({ id, values }) => [id, values[index]])),
  }));
  const minutes = table.stepMs && table.stepMs / MINUTE_MS;
  return JSON.stringify({
    schema_version: '2.0',
    endpoint: table.endpoint,
    country: table.country.code.toLowerCase(),
    bidding_zone: table.zone ?? null,
    timezone: timeZone,
    resolution: minutes && moment.duration(minutes, 'minutes').toISOString(),
    interval_minutes: minutes,
    unit: table.unit,
    generated_at: moment.tz(nowMs, timeZone).format(),
    available_from: data[0]?.timestamp,
    available_until: data.at(-1)?.timestamp,
    series: columns.map(({ id, name, unit }) => ({ id, name, unit })),
    data,
    attributes: {},
    license: table.licence ?? `${OPEN_LICENCE}, attribution: energy-charts.info`,
    deprecated: false,
  });
}

function getPriceLicence(zone: string): string {
  return OPEN_PRICE_ZONES.has(zone)
    ? `${OPEN_LICENCE} from Bundesnetzagentur | SMARD.de`
    : RESTRICTED_LICENCE;
}

function listPriceRows(
  zone: string,
  span: TimeSpan,
  context: SampleContext,
): { stepMs: number; startMs: number; price: number | null }[] {
  return listMarketDates(span, getNewestPriceDate(context.nowMs))
    .map((date) => getSamplePrices(zone, date, context.seed))
    .flatMap(({ stepMs, startsMs, values }) =>
      startsMs.map((startMs, index) => ({ stepMs, startMs, price: values[index] ?? null })),
    )
    .filter(({ startMs }) => startMs >= span.startMs && startMs < span.endMs);
}

export function buildV1PriceResponse(
  zone: string,
  span: TimeSpan,
  context: SampleContext,
): string | null {
  const rows = listPriceRows(zone, span, context);
  if (rows.length === 0) return null;
  return JSON.stringify({
    license_info: getPriceLicence(zone),
    unix_seconds: rows.map((row) => moment(row.startMs).unix()),
    price: rows.map((row) => row.price),
    unit: 'EUR / MWh',
    deprecated: false,
  });
}

export function buildPriceResponse(
  zone: string,
  span: TimeSpan,
  context: SampleContext,
): string | null {
  const rows = listPriceRows(zone, span, context);
  const [firstStepMs = null, ...otherStepsMs] = new Set(rows.map((row) => row.stepMs));
  const table: Table = {
    endpoint: 'price',
    country: getZoneCountry(zone),
    zone,
    unit: 'EUR / MWh',
    licence: getPriceLicence(zone),
    stepMs: otherStepsMs.length === 0 ? firstStepMs : null,
    startsMs: rows.map((row) => row.startMs),
    columns: [
      {
        id: 'day_ahead_price',
        name: 'Day-ahead spot market price',
        values: rows.map((row) => row.price),
      },
    ],
  };
  return buildEnvelope(table, context.nowMs);
}

export function buildPublicPowerResponse(
  country: Country,
  span: TimeSpan,
  context: SampleContext,
): string | null {
  const { outputs, pumping, load } = getSampleGeneration(
    country,
    span,
    PUBLICATION_LAG_MS,
    context,
  );
  const sumOutputs = (technologies: Technology[], index: number): number =>
    sum(technologies.map((technology) => outputs.get(technology)?.values[index] ?? 0));
  const deriveFromLoad = (derive: (loadMw: number, index: number) => number): Column['values'] =>
    load.values.map((loadMw, index) => loadMw && roundTo(derive(loadMw, index), 1));
  const variable: Technology[] = ['solar', 'windOnshore', 'windOffshore'];

  const columns: Column[] = [
    {
      name: 'Cross border electricity trading',
      values: deriveFromLoad((loadMw, index) => loadMw - sumOutputs([...outputs.keys()], index)),
    },
    ...[...outputs].map(([technology, { values }]) => ({ name: SERIES_NAMES[technology], values })),
    { name: 'Load', values: load.values },
    {
      name: 'Residual load',
      values: deriveFromLoad((loadMw, index) => loadMw - sumOutputs(variable, index)),
    },
    {
      name: 'Renewable share of load',
      unit: '%',
      values: deriveFromLoad(
        (loadMw, index) => (100 * sumOutputs(RENEWABLE_TECHNOLOGIES, index)) / loadMw,
      ),
    },
  ];
  if (pumping) {
    const values = pumping.values.map((pumpingMw) => pumpingMw && -pumpingMw);
    columns.unshift({ name: 'Hydro pumped storage consumption', values });
  }
  const { stepMs, startsMs } = load;
  const table: Table = { endpoint: 'public_power', country, unit: 'MW', stepMs, startsMs, columns };
  return buildEnvelope(table, context.nowMs);
}

export function buildPhysicalFlowResponse(
  country: Country,
  span: TimeSpan,
  context: SampleContext,
): string | null {
  const neighbours = listReportedNeighbours(country.code);
  if (neighbours.length === 0) return null;
  const stepMs = POWER_FLOW_STEP_MS;
  const startsMs = listIntervalStarts(truncateSpan(span, context.nowMs), stepMs);
  const columns = neighbours.map((fromArea) => {
    const direction = { fromArea, toArea: country.code };
    const { values } = getSampleNetFlow(direction, span, PUBLICATION_LAG_MS, context);
    return {
      name: fromArea === 'CZ' ? 'Czech Republic' : getProviderCountryName(fromArea),
      // Rows that are not reported yet arrive as 0, not as null.
      values: startsMs.map((_, index) => (values[index] ?? 0) / 1000),
    };
  });
  const totals = startsMs.map((_, index) =>
    roundTo(sum(columns.map(({ values }) => values[index] ?? 0)), 3),
  );
  columns.push({ name: 'sum', values: totals });
  const table: Table = { endpoint: 'cbpf', country, unit: 'GW', stepMs, startsMs, columns };
  return buildEnvelope(table, context.nowMs);
}
