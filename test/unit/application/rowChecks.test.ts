import { createFlowQuery } from '../../../src/application/queries/flows';
import { createFuelQuery } from '../../../src/application/queries/fuel';
import { createGasHistoryQuery, createRecentGasQuery } from '../../../src/application/queries/gas';
import { createGenerationQuery } from '../../../src/application/queries/generation';
import { createPriceQuery } from '../../../src/application/queries/prices';
import { FetchQueryUseCase } from '../../../src/application/use-cases/FetchQueryUseCase';
import { getCountry } from '../../../src/domain/places/countries';
import {
  buildFuelPrices,
  buildGasDays,
  buildGeneration,
  buildPrices,
  CURRENT_HOUR,
  NOW,
} from '../../app/support/fixtures';

const [DK1] = getCountry('DK').zones;
const CURRENT_PRICES = createPriceQuery('DK', DK1, 'current');
const FLOW = { kind: 'power', fromArea: 'FR', toArea: 'DE', value: 1, unit: 'MW', pointId: null };

function fetchQuery(query, rows) {
  const cache = { writeEntry: async () => {} };
  const useCase = new FetchQueryUseCase({}, cache, { now: () => Date.parse(NOW) });
  return useCase.execute({
    ...query,
    fetchRows: async () => ({ json: JSON.stringify(rows), sourceIds: [] }),
  });
}

test.each([
  ['prices of another country', CURRENT_PRICES, buildPrices('DE', CURRENT_HOUR, [85])],
  [
    'prices of another zone',
    CURRENT_PRICES,
    buildPrices('DK', CURRENT_HOUR, [85]).map((row) => ({ ...row, zone: 'DK2' })),
  ],
  ['prices of another range', CURRENT_PRICES, buildPrices('DK', '2027-01-05T22:00:00Z', [85])],
  [
    'hourly prices for daily means',
    createPriceQuery('DK', DK1, '30d'),
    buildPrices('DK', CURRENT_HOUR, [85]),
  ],
  [
    'generation of another country',
    createGenerationQuery('DK', '24h'),
    buildGeneration('DE', { gas: 1 }),
  ],
  [
    'quarter hours for hourly means',
    createGenerationQuery('DE', '7d'),
    buildGeneration('DE', { gas: 1 }, '2027-01-07T12:15:00Z'),
  ],
  [
    'a week of generation for a day',
    createGenerationQuery('DE', '24h'),
    ['2027-01-01T12:00:00Z', '2027-01-07T12:00:00Z'].flatMap((time) =>
      buildGeneration('DE', { gas: 1 }, time),
    ),
  ],
  [
    'daily prices for monthly means',
    createPriceQuery('DK', DK1, '5y'),
    buildPrices('DK', '2027-01-05T23:00:00Z', [85]),
  ],
  [
    'the last 24 hours for five years',
    createGenerationQuery('DE', '5y'),
    buildGeneration('DE', { gas: 1 }),
  ],
  [
    'the last 24 hours for a past day',
    createGenerationQuery('DE', { from: '2026-12-29', to: '2026-12-29', step: 'hour' }),
    buildGeneration('DE', { gas: 1 }, CURRENT_HOUR),
  ],
  ['storage of another area', createRecentGasQuery('DE'), buildGasDays('EU')],
  [
    'storage of another range',
    createGasHistoryQuery('DE'),
    buildGasDays('DE', { gasDay: '2019-01-01' }),
  ],
  ['fuel of another country', createFuelQuery('DE'), buildFuelPrices('FR')],
  [
    'flows of another day',
    createFlowQuery('power', '2027-01-04'),
    [{ ...FLOW, date: '2027-01-06' }],
  ],
])('a response with %s is refused', async (_name, query, rows) => {
  await expect(fetchQuery(query, rows)).rejects.toThrow('rows of another area, step or range');
});

test('the first and last hour of the requested days are accepted', async () => {
  const rows = ['2027-01-05T23:00:00Z', '2027-01-08T22:00:00Z'].flatMap((start) =>
    buildPrices('DK', start, [85]),
  );

  await expect(fetchQuery(CURRENT_PRICES, rows)).resolves.toMatchObject({ rows });
});
