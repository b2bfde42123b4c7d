import {
  listCoalReserves,
  listGasReserves,
  listOilReserves,
} from '../../../../../src/domain/reserves/reserves';
import {
  describeCoalCover,
  describeCoalStock,
} from '../../../../../src/presentation/presenters/Reserves/coalFigures';
import { describeOilCover } from '../../../../../src/presentation/presenters/Reserves/oilFigures';
import { getReserveDetails } from '../../../../../src/presentation/presenters/Reserves/reserveDetails';
import { getReserveName } from '../../../../../src/presentation/presenters/Reserves/reserveNames';
import {
  formatReservePeriod,
  summarizeReserve,
} from '../../../../../src/presentation/presenters/Reserves/reserveSummary';
import { tabulateReserves } from '../../../../../src/presentation/presenters/Reserves/reserveTables';
import { describeStorageLevel } from '../../../../../src/presentation/presenters/Reserves/storageFigures';
import {
  buildCoalStock,
  buildOilStocks,
  buildOilTerminal,
  buildStorageSite,
} from '../../../../app/support/mapFixtures';
import { formatter } from '../../../../support/englishFormatter';

describe('gas storage', () => {
  test('an empty store is 0% full', () => {
    expect(describeStorageLevel(buildStorageSite({ level: 0 }), formatter)?.headline).toBe(
      '0.0% full',
    );
  });

  test('an estimated level carries its qualifier', () => {
    const figure = describeStorageLevel(buildStorageSite({ estimated: true }), formatter);

    expect(figure?.qualifiers).toEqual(['estimate']);
  });

  test('the sentence has place, level, gas day and capacity', () => {
    expect(describeStorageLevel(buildStorageSite(), formatter)?.statement).toBe(
      'Germany: the gas storage site UGS Rehden held 33.0 TWh on gas day 5 January 2027, 75.0% of its 44.0 TWh capacity',
    );
  });

  test("a pool's list of sites moves from its title to its note", () => {
    const name = 'VGS HUB1 (Bordolano, Minerbio, Settala)';
    const [pool] = listGasReserves([buildStorageSite({ name, pooled: true })]);

    expect(getReserveName(pool!)).toBe('VGS HUB1');
    expect(getReserveDetails(pool!, formatter).note).toBe(
      `${name}. This entry stands for several sites, with one level for all.`,
    );
  });

  test('a site with no level says so in its row and its sheet', () => {
    const [site] = listGasReserves([buildStorageSite({ level: null, levelDate: null })]);

    expect(summarizeReserve(site!, formatter)).toEqual({
      value: '–',
      detail: 'Capacity 44.0 TWh · level not reported',
    });
    expect(getReserveDetails(site!, formatter).note).toBe('No level is reported for this site.');
  });
});

describe('oil', () => {
  test('the table counts a national stock once', () => {
    const terminals = [buildOilTerminal(), buildOilTerminal({ id: 'rostock' })];
    const reserves = listOilReserves(terminals, buildOilStocks('DE', 33_700));

    const { columns, rows } = tabulateReserves('oil', reserves, '', formatter);

    expect(rows.map((row) => row[columns.indexOf('thousandTonnes')])).toEqual([33_700, null, null]);
  });

  test('the cover never rounds up to the legal minimum', () => {
    expect(describeOilCover('FI', { value: 89.6, period: '2026-09' }, formatter)).toMatchObject({
      headline: '89 days',
      statement:
        'Finland, September 2026: the country held emergency oil stocks for 89 days at the end of the month',
    });
  });
});

describe('coal', () => {
  test('mixed months are not labelled as one month', () => {
    const rows = [buildCoalStock({ country: 'DE', period: '2026-08' }), buildCoalStock()];

    expect(formatReservePeriod(listCoalReserves(rows), formatter)).toBe('Up to Oct 2026');
  });

  test('the sentence names the only reported fuel', () => {
    expect(describeCoalStock(buildCoalStock({ fuels: ['brown'] }), formatter)?.statement).toBe(
      'Poland, October 2026: the country held 11,697 thousand tonnes of brown coal at the end of the month',
    );
  });

  test.each([
    [11_697, 283.907767, 41.2, /^11,697 kt of counted stock ÷ 284 kt of mean .* = 41 days$/],
    [2, 0.016438, 121.667, /^2\.0 kt of counted stock ÷ 0\.0164 kt of mean .* = 122 days$/],
  ])('the cover of %p kt shows its divisor', (stock, deliveries, daysCover, expected) => {
    const coal = buildCoalStock({
      daysCover,
      coverThousandTonnes: stock,
      deliveriesThousandTonnesPerDay: deliveries,
    });

    expect(describeCoalCover(coal, formatter)?.arithmetic[1]).toMatch(expected);
  });
});
