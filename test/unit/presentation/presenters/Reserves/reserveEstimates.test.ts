import { formatQuote } from '../../../../../src/presentation/presenters/Common/attribution';
import { getReserveDetails } from '../../../../../src/presentation/presenters/Reserves/reserveDetails';
import { describeCoalStock } from '../../../../../src/presentation/presenters/Reserves/coalFigures';
import { summarizeReserve } from '../../../../../src/presentation/presenters/Reserves/reserveSummary';
import { tabulateReserves } from '../../../../../src/presentation/presenters/Reserves/reserveTables';
import { listCoalReserves, listOilReserves } from '../../../../../src/domain/reserves/reserves';
import { buildCoalStock, buildOilStocks } from '../../../../app/support/mapFixtures';
import { formatter } from '../../../../support/englishFormatter';

const ESTIMATED_STOCK = { stockEstimated: true, coverEstimated: false };
const ESTIMATED_COVER = { stockEstimated: false, coverEstimated: true };

function buildReserve(layer: 'coal' | 'oil', flags: typeof ESTIMATED_STOCK) {
  if (layer === 'coal') return listCoalReserves([buildCoalStock(flags)])[0]!;
  const rows = buildOilStocks('DE', 33_700).map((row) => ({ ...row, ...flags }));
  return listOilReserves([], rows)[0]!;
}

describe.each(['coal', 'oil'] as const)('%s', (layer) => {
  describe.each([
    {
      measure: 'stock',
      flags: ESTIMATED_STOCK,
      expectedDetail: /^Oct 2026 \(estimate\) · [^(]+$/,
      expectedQualifiers: [['estimate'], []],
    },
    {
      measure: 'cover',
      flags: ESTIMATED_COVER,
      expectedDetail: /^Oct 2026 · .*of cover.* \(estimate\)$/,
      expectedQualifiers: [[], ['estimate']],
    },
  ])('with an estimated $measure', ({ flags, expectedDetail, expectedQualifiers }) => {
    const reserve = buildReserve(layer, flags);

    test('the list row marks that measure alone', () => {
      expect(summarizeReserve(reserve, formatter).detail).toMatch(expectedDetail);
    });

    test('the sheet qualifies that figure alone', () => {
      const { figures } = getReserveDetails(reserve, formatter);

      expect(figures.map(({ figure }) => figure?.qualifiers)).toEqual(expectedQualifiers);
    });

    test('the table has a flag for each measure', () => {
      const { columns, rows } = tabulateReserves(layer, [reserve], '', formatter);

      expect(rows[0]?.[columns.indexOf('stockEstimate')]).toBe(flags.stockEstimated);
      expect(rows[0]?.[columns.indexOf('coverEstimate')]).toBe(flags.coverEstimated);
    });
  });
});

test("an older month's flag does not qualify the newest oil stock", () => {
  const [september, october] = buildOilStocks('DE', 33_700);
  const rows = [
    { ...september!, stockEstimated: true },
    { ...october!, stockEstimated: false },
  ];

  expect(listOilReserves([], rows)).toMatchObject([
    { oil: { thousandTonnes: { estimated: false } } },
  ]);
});

test('the shared sentence says that a stock is an estimate', () => {
  const figure = describeCoalStock(buildCoalStock(ESTIMATED_STOCK), formatter);

  expect(formatQuote(figure!, { sourceIds: ['eurostat'] })).toBe(
    'Poland, October 2026: the country held 11,697 thousand tonnes of coal at the end of the month (estimate). Source: Eurostat, via Wattvane.',
  );
});
