import assert from 'node:assert/strict';
import {
  eurostatCoal,
  eurostatGasConsumption,
  eurostatHouseholdPrices,
  eurostatOil,
} from '../../../../server/src/providers/eurostat/endpoints';
import { createDecoder, matchError } from '../support/decode';
import {
  assertRounded,
  describeRecordings,
  sumValues,
  type Recording,
} from '../support/recordings';

const coal = createDecoder(eurostatCoal, 'coal');
const gas = createDecoder(eurostatGasConsumption, 'gas-consumption');
const oil = createDecoder(eurostatOil, 'oil');
const householdPrices = createDecoder(eurostatHouseholdPrices, 'household-prices');

function getArea(geoCode: string) {
  return { EL: 'GR', EU27_2020: 'EU' }[geoCode] ?? geoCode;
}

/** In the index's form: `{ period, value }`. */
function findLatest<Row extends { country: string; period: string }>(
  rows: Row[],
  field: keyof Row,
  geoCode?: string,
) {
  const row = rows.findLast(({ country }) => !geoCode || country === getArea(geoCode));
  return { period: row?.period, value: row?.[field] };
}

async function checkCoal({ body, expect }: Recording) {
  const { rows } = await coal.decodeOne(body);
  if (expect.latestThousandTonnes) {
    assert.deepEqual(findLatest(rows, 'stockThousandTonnes'), expect.latestThousandTonnes);
    return assertRounded(
      sumValues(rows.map((row) => row.stockThousandTonnes)),
      expect.sumOfValues,
      3,
    );
  }
  for (const [geoCode, expected] of Object.entries(expect.latestGidObsThousandTonnes)) {
    assert.deepEqual(findLatest(rows, 'deliveriesThousandTonnes', geoCode), expected);
  }
}

async function checkGas({ body, expect }: Recording) {
  const { rows } = await gas.decodeOne(body);
  for (const [geoCode, { twh }] of Object.entries<{ twh: number }>(expect.consumption2026_07)) {
    const row = rows.find(({ area, period }) => area === getArea(geoCode) && period === '2026-07');
    assertRounded(row?.consumptionTWh, twh, 4);
  }
}

async function checkOilStock({ body, expect }: Recording) {
  const { rows } = await oil.decodeOne(body);
  assertRounded(sumValues(rows.map((row) => row.thousandTonnes)), expect.sumOfValues, 3);
  for (const geoCode in expect.latestThousandTonnes) {
    const { O4100_TOT: crude, O4600: products } = expect.latestThousandTonnes[geoCode];
    const value = Number((crude.value + products.value).toFixed(3));
    assert.deepEqual(findLatest(rows, 'thousandTonnes', geoCode), { period: crude.period, value });
  }
}

async function checkEmergencyDays({ body, expect }: Recording) {
  assert.deepEqual(
    findLatest((await oil.decodeOne(body)).rows, 'emergencyDays'),
    expect.latestDays,
  );
}

async function checkHouseholdPrices({ body, expect }: Recording) {
  const { rows } = await householdPrices.decodeOne(body);
  assert.equal(rows.length, expect.values);
  assert.equal(rows.filter((row) => row.estimated).length, expect.flags.e + expect.flags.p);
  assertRounded(sumValues(rows.map((row) => row.eurPerKWh)), expect.sumOfValues, 3);
  for (const [geoCode, expected] of Object.entries(expect.latestEurPerKWh)) {
    assert.deepEqual(findLatest(rows, 'eurPerKWh', geoCode), expected);
  }
}

async function checkError({ body, expect }: Recording) {
  for (const status of [expect.status, undefined]) {
    const batches = coal.decodeAll(body, { status });
    if (expect.meaning === 'no data') assert.deepEqual(await batches, []);
    else await assert.rejects(batches, matchError('permanent', new RegExp(expect.labelPrefix)));
  }
}

async function checkUnusedDataset({ body }: Recording) {
  for (const { decodeAll } of [coal, gas, oil, householdPrices]) {
    await assert.rejects(decodeAll(body), matchError('permanent', /it is the dataset/));
  }
}

const CHECKS_BY_FEED: Record<string, (recording: Recording) => Promise<void>> = {
  'eurostat nrg_cb_sffm': checkCoal,
  'eurostat nrg_cb_gasm': checkGas,
  'eurostat nrg_stk_oilm': checkOilStock,
  'eurostat nrg_stk_oem': checkEmergencyDays,
  'eurostat nrg_pc_204': checkHouseholdPrices,
  'eurostat error': checkError,
};

describeRecordings('eurostat', (recording) =>
  (CHECKS_BY_FEED[recording.feed] ?? checkUnusedDataset)(recording),
);
