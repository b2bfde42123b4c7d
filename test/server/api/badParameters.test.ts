import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import { DATA_ROUTES } from '../../../server/src/api/dataRoutes';
import { DATA_PATHS, storeBatches } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';

const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 60),
};

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
});
after(() => api.stop());

const plausibleValue = fc.constantFrom(
  'DE',
  'DE-LU',
  'day',
  '7d',
  'gas',
  'gas_storage',
  'csv',
  '2026-03-20',
  '2026-03-20T10:00:00Z',
);

/** No valid value of any parameter contains one of these. */
const invalidFragment = fc.constantFrom(
  '\0',
  '\r\n',
  ' ',
  "'",
  '"',
  ';--',
  '%',
  '../',
  '<b>',
  '\\',
  '💡',
  '٣',
  '[]',
);

const invalidValue = fc.oneof(
  fc.constantFrom(
    '',
    'null',
    'NaN',
    '-1',
    '1e309',
    '__proto__',
    'constructor',
    'XX',
    '2026-02-30',
    '2026-13-01',
    '0000-01-01',
    '9999-12-31',
    '+275760-09-13',
    '2026-03-20T25:00:00Z',
    '2026-03-20T10:00:00',
    '2026-03-20T10:00:00+99:00',
    'x'.repeat(4000),
  ),
  fc
    .tuple(fc.oneof(plausibleValue, fc.string({ unit: 'grapheme' })), invalidFragment, fc.nat(20))
    .map(([text, fragment, index]) => [...text].toSpliced(index, 0, fragment).join('')),
);

/** One invalid value, or a repeated parameter. */
const invalidValues = fc.oneof(
  { arbitrary: fc.tuple(invalidValue), weight: 9 },
  fc.tuple(plausibleValue, plausibleValue),
);

function replaceParameter(path: string, name: string, values: string[]) {
  const url = new URL(path, api.url);
  url.searchParams.delete(name);
  for (const value of values) url.searchParams.append(name, value);
  return url.href;
}

async function assertRejected(path: string, expectedParameter: string) {
  const { status, data } = await api.get(path);
  assert.deepEqual([status, data.parameter], [400, expectedParameter]);
  assert.ok(data.detail.includes(`"${expectedParameter}"`));
}

describe('generated invalid values', () => {
  for (const route of DATA_ROUTES) {
    const validPath = DATA_PATHS.find((path) => path.startsWith(`${route.path}?`))!;
    for (const name of [...Object.keys(route.parameters.shape), 'format', 'layout']) {
      it(`of "${name}" on ${route.path} give a 400 that names it`, () =>
        fc.assert(
          fc.asyncProperty(invalidValues, (values) =>
            assertRejected(replaceParameter(validPath, name, values), name),
          ),
          FUZZ_OPTIONS,
        ));
    }
  }
});

describe('generated valid dates', () => {
  it('never make a read fail', async () => {
    const date = fc
      .date({ min: new Date('1990-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
      .map((instant) => instant.toISOString().slice(0, 10));
    const prefix = fc.constantFrom(
      '/prices?country=DE&to=',
      '/generation?country=DE&range=1y&to=',
      '/gas?area=DE&to=',
      '/flows?kind=gas&date=',
      '/flows?kind=power&date=',
      '/fuel?country=DE&from=',
    );
    await fc.assert(
      fc.asyncProperty(prefix, date, async (path, value) => {
        const { status, data } = await api.get(path + value);
        assert.ok(status === 200 || data.detail.startsWith('Nothing is stored'), data.detail);
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe('missing or conflicting parameters', () => {
  const expectedParameters = {
    '/prices': 'country',
    '/generation': 'country',
    '/gas': 'area',
    '/flows': 'kind',
    '/facilities': 'kind',
    '/fuel': 'country',
    '/prices?country=%ff': 'country',
    '/prices?country=EU': 'country',
    '/prices?country=DE&zone=DK1': 'zone',
    '/prices?country=MT&zone=MT': 'zone',
    '/prices?country=DE&from=2026-03-20&to=2026-03-19': 'from',
    '/prices?country=DE&from=2026-01-01&to=2026-04-05': 'from',
    '/prices?country=DE&from=2016-01-01&to=2026-02-05&step=day': 'from',
    '/gas?area=DE&from=2026-03-20&to=2026-03-19': 'from',
    '/gas?area=DE&from=2016-03-19&to=2026-03-20': 'from',
    '/gas?area=DE&to=2026-03-20T00:00:00Z': 'to',
  };
  for (const [path, name] of Object.entries(expectedParameters)) {
    it(`${path} names "${name}"`, () => assertRejected(path, name));
  }
});

describe('an unknown parameter', () => {
  for (const path of [...DATA_PATHS, '/health', '/ready', '/openapi.json', '/docs']) {
    it(`on ${path} gives a 400 that names it`, () =>
      assertRejected(replaceParameter(path, 'limit', ['10']), 'limit'));
  }

  for (const name of ['Area', 'area[]', '__proto__', 'constructor']) {
    it(`named "${name}" is rejected`, () => assertRejected(`/gas?area=DE&${name}=FR`, name));
  }

  it('without a value is rejected', () => assertRejected('/coal?csv', 'csv'));

  it('is reported before a missing one, with the known names', async () => {
    const { data } = await api.get('/gas?country=DE');
    assert.equal(
      data.detail,
      'Unknown parameter "country": this route takes area, from, to, format, layout.',
    );
  });

  it('on an unknown route is still a 404', async () => {
    assert.equal((await api.get('/unknown?country=DE')).status, 404);
  });
});

describe('a known parameter', () => {
  it('"from" on /fuel also applies before the default five years', async () => {
    const week = { country: 'AT', weekDate: '2015-01-05', petrolEurPerL: 1.2, dieselEurPerL: 1.1 };
    await storeBatches(api.database.pool, 'oil-bulletin', [{ dataset: 'fuel', rows: [week] }]);
    assert.deepEqual((await api.get('/fuel?country=AT&from=2015-01-01')).data, [week]);
  });
});
