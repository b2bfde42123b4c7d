import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import type { Facility } from '../../../src/domain/reserves/Facility';
import type { FeedStatus } from '../../../src/domain/sources/FeedStatus';
import type { Flow } from '../../../src/domain/flows/Flow';
import type { GenerationSample } from '../../../src/domain/generation/GenerationSample';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { createFacility, TODAY, YESTERDAY } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
});
after(() => api.stop());

async function getColumn(path: string, field: string) {
  const { data } = await api.get<Record<string, unknown>[]>(path);
  return data.map((row) => row[field]);
}

describe('/generation', () => {
  it('defaults to the 24 hours that end with the newest interval', async () => {
    const { data } = await api.get<GenerationSample[]>('/generation?country=DE');
    const gasRows = data.filter((row) => row.source === 'gas');
    assert.equal(gasRows.length, 96);
    assert.deepEqual(gasRows.at(-1), {
      country: 'DE',
      timestamp: '2026-03-20T09:30:00.000Z',
      source: 'gas',
      mw: 6000,
      minutes: 15,
    });
  });

  for (const [range, expectedMinutes] of Object.entries({ '7d': 60, '30d': 60, '1y': 1440 })) {
    it(`gives ${expectedMinutes}-minute means for ${range}`, async () => {
      const [minutes] = await getColumn(`/generation?country=DE&range=${range}`, 'minutes');
      assert.equal(minutes, expectedMinutes);
    });
  }

  it('ends with the interval that starts at the instant "to"', async () => {
    const timestamps = await getColumn(
      '/generation?country=DE&to=2026-03-18T12:00:00Z',
      'timestamp',
    );
    assert.equal(timestamps.at(-1), '2026-03-18T12:00:00.000Z');
  });

  it('ends with the last interval of the date "to"', async () => {
    const timestamps = await getColumn('/generation?country=DE&to=2026-03-18', 'timestamp');
    assert.equal(timestamps.at(-1), '2026-03-18T22:45:00.000Z');
  });
});

describe('/gas', () => {
  it('gives a gas day with its consumption, and names both providers', async () => {
    const { data, headers } = await api.get('/gas?area=DE&from=2026-01-05&to=2026-01-05');
    assert.deepEqual(data, [
      {
        area: 'DE',
        gasDay: '2026-01-05',
        gasInStorageTWh: 168.4,
        workingGasVolumeTWh: 200,
        fullPct: 84.2,
        injectionTWh: 0,
        withdrawalTWh: null,
        consumptionTWhPerDay: 3,
        estimated: false,
        consumptionBasis: 'measured',
        yearlyUseTWh: 730,
        fullPctYearAgo: null,
      },
    ]);
    assert.equal(headers['data-source'], 'gie,eurostat');
  });

  it('defaults to the last 30 days', async () => {
    const gasDays = await getColumn('/gas?area=DE', 'gasDay');
    assert.deepEqual([gasDays[0], gasDays.at(-1)], ['2026-02-18', YESTERDAY]);
  });

  it('ends the default 30 days on the newest stored gas day', async () => {
    const gasDays = await getColumn('/gas?area=DE&to=2026-09-01', 'gasDay');
    assert.deepEqual([gasDays[0], gasDays.at(-1)], ['2026-02-18', YESTERDAY]);
  });

  it('serves the EU over the longest range', async () => {
    assert.deepEqual(await getColumn(`/gas?area=eu&from=2016-03-20&to=${TODAY}`, 'fullPct'), [70]);
  });
});

describe('/flows', () => {
  it('defaults to the newest ended day', async () => {
    const { data } = await api.get<Flow[]>('/flows?kind=power');
    assert.deepEqual(
      data.filter((flow) => flow.value !== null),
      [
        {
          kind: 'power',
          fromArea: 'FR',
          toArea: 'DE',
          date: YESTERDAY,
          value: 2000,
          unit: 'MW',
          pointId: null,
          minutes: 1440,
        },
      ],
    );
  });

  it('gives null for a required direction with no data', async () => {
    const { data } = await api.get<Flow[]>(`/flows?kind=power&date=${YESTERDAY}`);
    assert.equal(data.find((flow) => flow.fromArea === 'DE' && flow.toArea === 'FR')?.value, null);
  });

  it('gives gas flows per point', async () => {
    const { data, headers } = await api.get<Flow[]>(`/flows?kind=gas&date=${YESTERDAY}`);
    const flow = data.find(({ pointId }) => pointId === 'point-1');
    assert.deepEqual([flow?.value, flow?.unit, headers['data-source']], [900, 'GWh/d', 'entsog']);
  });
});

describe('/facilities', () => {
  it('gives gas storage sites', async () => {
    const { data } = await api.get('/facilities?kind=gas_storage');
    assert.deepEqual(data, [createFacility()]);
  });

  it('gives oil terminals without a level', async () => {
    const { data, headers } = await api.get<Facility[]>('/facilities?kind=oil_terminal');
    assert.deepEqual(new Set(data.map((terminal) => terminal.level)), new Set([null]));
    assert.equal(headers['data-source'], 'nga-wpi');
  });
});

describe('/coal and /oil', () => {
  it("gives one country's coal", async () => {
    const { data } = await api.get('/coal?country=PL');
    assert.deepEqual(data, [
      {
        country: 'PL',
        period: '2025-12',
        thousandTonnes: 1000,
        daysCover: null,
        coverThousandTonnes: null,
        deliveriesThousandTonnesPerDay: null,
        fuels: ['hard', 'brown'],
        stockEstimated: false,
        coverEstimated: false,
      },
    ]);
  });

  it("gives one country's oil", async () => {
    const { data } = await api.get('/oil?country=PL');
    assert.deepEqual(data, [
      {
        country: 'PL',
        period: '2025-12',
        thousandTonnes: 3000,
        emergencyDays: null,
        stockEstimated: true,
        coverEstimated: false,
      },
    ]);
  });

  for (const path of ['/coal', '/oil']) {
    it(`${path} defaults to every country`, async () => {
      assert.deepEqual((await getColumn(path, 'country')).sort(), ['DE', 'PL']);
    });
  }
});

describe('/fuel', () => {
  it('gives the weeks oldest first', async () => {
    const { data } = await api.get('/fuel?country=DE');
    assert.deepEqual(data, [
      { country: 'DE', weekDate: '2026-03-09', petrolEurPerL: 1.8, dieselEurPerL: 1.7 },
      { country: 'DE', weekDate: '2026-03-16', petrolEurPerL: 1.9, dieselEurPerL: null },
    ]);
  });

  it('leaves out the weeks before "from"', async () => {
    assert.deepEqual(await getColumn('/fuel?country=DE&from=2026-03-16', 'weekDate'), [
      '2026-03-16',
    ]);
  });

  it('gives the EU average', async () => {
    assert.deepEqual(await getColumn('/fuel?country=EU', 'petrolEurPerL'), [1.6]);
  });
});

describe('/overview', () => {
  it('gives a row for each of the 27 states', async () => {
    const { data } = await api.get<OverviewRow[]>('/overview');
    const germany = data.find((row) => row.country === 'DE');
    assert.equal(data.length, 27);
    assert.deepEqual(
      [germany?.gasFill.value, germany?.renewableShare.value, germany?.price.value],
      [84.2, 40, 85.5],
    );
  });
});

describe('/sources', () => {
  it('reports a feed whose key is not set', async () => {
    const { data } = await api.get<FeedStatus[]>('/sources');
    const gasFeed = data.find((feed) => feed.provider === 'gie' && feed.dataset === 'gas');
    assert.deepEqual([gasFeed?.state, gasFeed?.problem], ['not-configured', 'GIE_KEY is not set']);
  });
});
