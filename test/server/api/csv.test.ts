import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import Papa from 'papaparse';
import { createFacility, DATA_PATHS, storeBatches, YESTERDAY } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';

const UNSAFE_TEXT_FACILITY = createFacility({
  id: 'site-2',
  name: '=HYPERLINK("x", "y")\r\nSet-Cookie: a=b',
  operator: "'); DROP TABLE prices; --",
  lon: -3.5,
});

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
  await storeBatches(api.database.pool, 'gie', [
    { dataset: 'facilities', rows: [UNSAFE_TEXT_FACILITY], closedIds: [] },
  ]);
});
after(() => api.stop());

async function getCsvRecords(path: string) {
  const { data, headers } = await api.get<string>(`${path}&format=csv`);
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  return Papa.parse<Record<string, string>>(data, { header: true, skipEmptyLines: true }).data;
}

describe('format=csv', () => {
  for (const path of DATA_PATHS) {
    it(`has a record for each JSON row of ${path}`, async () => {
      const { data: rows } = await api.get(path);
      assert.ok(rows.length > 0);
      assert.equal((await getCsvRecords(path)).length, rows.length);
    });
  }

  it('writes a missing value as an empty cell, and zero as 0', async () => {
    const [record] = await getCsvRecords('/gas?area=EU');
    assert.deepEqual([record?.withdrawalTWh, record?.injectionTWh], ['', '0']);
  });

  it('keeps a negative price a number', async () => {
    const { data } = await api.get(
      `/prices?country=DE&from=${YESTERDAY}&to=${YESTERDAY}&step=day&format=csv`,
    );
    assert.equal(
      data,
      'country,start,eurPerMWh,zone,minutes,minEurPerMWh,maxEurPerMWh,negativeMinutes\r\nDE,2026-03-18T23:00:00.000Z,-12.5,DE-LU,1440,-12.5,-12.5,1440\r\n',
    );
  });

  it('keeps the header of an empty result', async () => {
    const { data } = await api.get('/prices?country=MT&format=csv');
    assert.equal(
      data,
      'country,start,eurPerMWh,zone,minutes,minEurPerMWh,maxEurPerMWh,negativeMinutes\r\n',
    );
  });

  it("flattens the overview's figures with their qualifiers", async () => {
    const germany = (await getCsvRecords('/overview?')).find(({ country }) => country === 'DE');
    const cells = ['value', 'period', 'estimate', 'reason'].map(
      (field) => germany?.[`gasFill.${field}`],
    );
    assert.deepEqual(cells, ['84.2', YESTERDAY, 'false', '']);
  });

  it("gives an overview figure's own source and inputs", async () => {
    const germany = (await getCsvRecords('/overview?')).find(({ country }) => country === 'DE');
    const cells = ['sources', 'dividend', 'divisor'].map(
      (field) => germany?.[`renewableShare.${field}`],
    );
    assert.deepEqual(cells, ['energy-charts', '4000', '10000']);
  });

  it("keeps the overview's columns of release 1.0.0 in their positions", async () => {
    const extraFieldsByFigure = {
      gasFill: ['dividend', 'divisor'],
      gasInStorage: [],
      gasFillVsYearAgo: [],
      gasYearlyUse: [],
      gasTargetReached: [],
      daysOfSupply: ['sources', 'dividend', 'divisor'],
      renewableShare: ['sources', 'dividend', 'divisor'],
      renewableShareYesterday: ['sources', 'dividend', 'divisor', 'minutes'],
      price: ['sources', 'minutes'],
      householdPrice: [],
      petrol: [],
      diesel: [],
    };
    const expected = Object.entries(extraFieldsByFigure).flatMap(([figure, extraFields]) =>
      ['value', 'period', 'estimate', 'reason', ...extraFields].map(
        (field) => `${figure}.${field}`,
      ),
    );

    const [record] = await getCsvRecords('/overview?');

    assert.deepEqual(Object.keys(record).slice(0, expected.length + 1), ['country', ...expected]);
  });

  it('writes a list as one cell', async () => {
    const [record] = await getCsvRecords('/coal?country=DE');
    assert.equal(record?.fuels, 'hard brown');
  });
});

describe('provider text', () => {
  const path = '/facilities?kind=gas_storage';

  it('is unchanged in JSON', async () => {
    const { data } = await api.get<{ id: string }[]>(path);
    assert.deepEqual(
      data.find(({ id }) => id === UNSAFE_TEXT_FACILITY.id),
      UNSAFE_TEXT_FACILITY,
    );
  });

  it('stays in its CSV cell and cannot run as a formula', async () => {
    const record = (await getCsvRecords(path)).find(({ id }) => id === UNSAFE_TEXT_FACILITY.id);
    assert.deepEqual(
      [record?.name, record?.operator, record?.lon],
      [`'${UNSAFE_TEXT_FACILITY.name}`, UNSAFE_TEXT_FACILITY.operator, '-3.5'],
    );
  });

  it('reaches no header', async () => {
    const { headers } = await api.get(`${path}&format=csv`);
    assert.equal(headers['data-source'], 'gie');
    assert.doesNotMatch(JSON.stringify(headers), /cookie|HYPERLINK|DROP TABLE/i);
  });
});
