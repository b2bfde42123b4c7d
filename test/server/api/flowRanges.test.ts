import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Batch } from '../../../server/src/datasets/batch';
import type { Flow } from '../../../src/domain/flows/Flow';
import { listDates } from '../../../src/domain/time/calendar';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { getMarketDayStart } from '../../../src/domain/time/marketTime';
import { buildImportFlows } from '../../support/gasImportFlows';
import { setUpEmptyApi } from './support/emptyApi';
import { TODAY, YESTERDAY } from './support/storedData';

const api = setUpEmptyApi();

const FIRST_DATE = '2026-03-16';

function buildPowerFlow(
  fromArea: string,
  toArea: string,
  date: string,
  value: number,
  hourCount = 24,
): Batch {
  const points = Array.from({ length: hourCount }, (_, hour) => ({
    startMs: getMarketDayStart(date) + hour * HOUR_MS,
    minutes: 60,
    value,
  }));
  return { dataset: 'flows', kind: 'power', fromArea, toArea, points };
}

/** Nothing is stored for 17 March. Borders outside France decide the provider and the cut-off. */
async function storeFlows() {
  await api.store(
    'entsoe',
    buildPowerFlow('FR', 'DE', FIRST_DATE, 1000),
    buildPowerFlow('AT', 'CZ', '2026-03-18', 200),
    buildPowerFlow('FR', 'DE', YESTERDAY, 3000, 10),
    buildPowerFlow('FR', 'DE', TODAY, 4000, 9),
    buildPowerFlow('AT', 'CZ', TODAY, 200, 7),
  );
  await api.store(
    'energy-charts',
    buildPowerFlow('FR', 'DE', FIRST_DATE, 900),
    buildPowerFlow('AT', 'CZ', FIRST_DATE, 200),
  );
  await api.store('entsog', {
    dataset: 'flows',
    kind: 'gas',
    rows: buildImportFlows('2026-03-18', TODAY),
  });
}

const getFlows = async (query: string) => (await api.get<Flow[]>(`/flows?${query}`)).data;
const isFrench = ({ fromArea, toArea }: Flow) => fromArea === 'FR' || toArea === 'FR';

for (const kind of ['power', 'gas']) {
  async function getSingleDays() {
    const dates = listDates({ from: FIRST_DATE, to: TODAY });
    const responses = await Promise.all(
      dates.map((date) => api.get<Flow[]>(`/flows?kind=${kind}&date=${date}`)),
    );
    // A single day with nothing stored is a 503 while its feed loads.
    return responses.flatMap(({ status, data }) => (status === 503 ? [] : data));
  }

  test(`a ${kind} range has the rows of its single days`, async () => {
    await storeFlows();

    assert.deepEqual(
      await getFlows(`kind=${kind}&from=${FIRST_DATE}&to=${TODAY}`),
      await getSingleDays(),
    );
  });

  test(`a country only selects rows of a ${kind} range`, async () => {
    await storeFlows();

    assert.deepEqual(
      await getFlows(`kind=${kind}&country=fr&from=${FIRST_DATE}&to=${TODAY}`),
      (await getSingleDays()).filter(isFrench),
    );
  });
}

test('a country only selects rows of the default day', async () => {
  await storeFlows();

  assert.deepEqual(
    await getFlows('kind=power&country=FR'),
    (await getFlows('kind=power')).filter(isFrench),
  );
});

test('a range ends yesterday, and tells whole, missing and short days apart', async () => {
  await storeFlows();

  const flows = await getFlows(`kind=power&country=FR&from=${FIRST_DATE}`);

  assert.deepEqual(
    flows
      .filter((flow) => flow.toArea === 'DE')
      .map(({ date, value, minutes }) => [date, value, minutes]),
    [
      [FIRST_DATE, 900, 1440],
      ['2026-03-18', null, null],
      [YESTERDAY, 3000, 600],
    ],
  );
});

test('92 days, or 400 with a country, are accepted', async () => {
  await storeFlows();

  for (const query of ['from=2025-12-18', 'from=2025-02-13&country=FR']) {
    assert.equal((await api.get(`/flows?kind=power&${query}`)).status, 200, query);
  }
});

for (const [query, parameter] of Object.entries({
  'from=2025-12-17': 'from',
  'from=2025-02-12&country=FR': 'from',
  'from=2026-03-02&to=2026-03-01': 'from',
  'to=2026-03-01': 'from',
  'date=2026-03-01&from=2026-03-01': 'date',
})) {
  test(`${query} is a 400 that names "${parameter}"`, async () => {
    const { status, data } = await api.get(`/flows?kind=power&${query}`);

    assert.deepEqual([status, data.parameter], [400, parameter]);
  });
}
