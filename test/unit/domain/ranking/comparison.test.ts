import {
  describeOverlay,
  listLineRanges,
  listOverlayNotes,
  tabulateOverlay,
} from '../../../../src/presentation/presenters/Ranking/comparisonFigures';
import type { Qualifier } from '../../../../src/domain/shared/Qualifier';
import { formatTableCsv } from '../../../../src/presentation/presenters/Common/tableExport';
import { getCountry } from '../../../../src/domain/places/countries';
import {
  compareCountries,
  listComparedCountries,
  type CountryReadings,
} from '../../../../src/domain/ranking/comparison';
import type { RankingMetric } from '../../../../src/domain/ranking/ranking';
import { overlayTrends } from '../../../../src/domain/ranking/trendOverlay';
import { buildGeneration, buildPrices, NOW } from '../../../app/support/fixtures';
import { buildOverview, RANKING_PERIODS } from '../../../app/support/overviewFixtures';

const CONTEXT = {
  priceUnit: 'ct',
  time: { nowMs: Date.parse(NOW), timeZone: 'Europe/Berlin' },
} as const;

describe('compareCountries', () => {
  const rows = buildOverview({
    price: { DK: 60, SE: 40 },
    renewableShare: { DK: 80 },
    renewableShareYesterday: { DK: 90 },
  });
  const dayPrices = buildPrices('DK', '2027-01-06T23:00:00Z', Array(24).fill(120));

  function getEntry(
    code: string,
    metric: RankingMetric,
    readings: Partial<CountryReadings> = {},
    today = '2027-01-07',
  ) {
    const [compared] = listComparedCountries([code], { DK: 'DK2' });
    const country = {
      ...compared!,
      prices: [],
      priceSourceIds: ['entsoe'],
      isPriceWithheld: false,
      generation: [],
      generationSourceIds: ['energy-charts'],
    };
    const comparisons = compareCountries(rows, [{ ...country, ...readings }], today);
    return comparisons.find(({ ranking }) => ranking.metric === metric)?.entries[0];
  }

  test("takes a default zone's price from the ranking", () => {
    expect(getEntry('SE', 'price')).toMatchObject({ value: 40, rank: 1, zone: { code: 'SE3' } });
  });

  test("averages another zone's own prices over the ranking's day, and gives it no rank", () => {
    expect(getEntry('DK', 'price', { prices: dayPrices }, '2027-01-08')).toMatchObject({
      value: 120,
      period: '2027-01-07',
      rank: null,
      zone: { code: 'DK2' },
    });
  });

  test("never shows the default zone's price for a withheld zone", () => {
    expect(getEntry('DK', 'price', { isPriceWithheld: true })).toMatchObject({
      value: null,
      reason: 'withheld',
    });
  });

  test('marks a price as partial when under 90% of the day has one', () => {
    expect(getEntry('DK', 'price', { prices: dayPrices.slice(0, 21) })?.reason).toBe('partial');
  });

  test("takes the share of a country outside the EU at the ranking's hour", () => {
    const generation = [
      ...buildGeneration('CH', { hydro: 600, nuclear: 400 }, RANKING_PERIODS.renewableShare),
      ...buildGeneration('CH', { hydro: 100, nuclear: 400 }, '2027-01-07T12:00:00Z'),
    ];

    expect(getEntry('CH', 'renewableShare', { generation })).toMatchObject({
      value: 60,
      period: RANKING_PERIODS.renewableShare,
    });
  });

  test("gives a country outside the EU its own reply's source and the inputs of its share", () => {
    const generation = buildGeneration('CH', { hydro: 600, nuclear: 400 });

    expect(getEntry('CH', 'renewableShare', { generation })).toMatchObject({
      sources: ['energy-charts'],
      dividend: 600,
      divisor: 1000,
    });
  });

  test('marks the day of a country outside the EU as partial when hours are missing', () => {
    const generation = buildGeneration('CH', { hydro: 300, nuclear: 700 }, '2027-01-06T10:00:00Z');

    expect(getEntry('CH', 'renewableShareYesterday', { generation })).toMatchObject({
      value: 30,
      reason: 'partial',
    });
  });
});

describe('overlayTrends', () => {
  function buildTrend(code: string, days: [date: string, value: number, ...Qualifier[]][]) {
    return {
      country: getCountry(code),
      zone: null,
      sourceIds: [code === 'DE' ? 'entsoe' : 'energy-charts'],
      days: days.map(([date, value, ...qualifiers]) => ({ date, value, qualifiers })),
    };
  }

  const overlay = overlayTrends('renewableShareYesterday', [
    buildTrend('DE', [
      ['2027-01-04', 50],
      ['2027-01-05', 55],
      ['2027-01-06', 10, 'partial'],
      ['2027-01-07', 90, 'so far'],
    ]),
    buildTrend('NL', [
      ['2027-01-04', 40, 'incomplete'],
      ['2027-01-06', 45, 'incomplete'],
    ]),
    buildTrend('FR', [['2026-11-01', 30]]),
  ])!;

  test('spans the 30 days up to the newest value', () => {
    expect([overlay.dates[0], overlay.dates.at(-1)]).toEqual(['2026-12-09', '2027-01-07']);
  });

  test('aligns lines by date, and keeps a missing day as a gap', () => {
    expect(overlay.lines[1]?.days.slice(-4).map((day) => day.value)).toEqual([40, null, 45, null]);
  });

  test('draws no line for a country with no value in those days', () => {
    expect(overlay.lines.map((line) => line.country.code)).toEqual(['DE', 'NL']);
  });

  test('is null when no country has a value', () => {
    expect(overlayTrends('gasFill', [buildTrend('DE', [])])).toBeNull();
  });

  test('counts only whole days for the lowest and highest', () => {
    expect(listLineRanges(overlay, CONTEXT)[0]).toBe('Germany: 50.0% to 55.0%');
  });

  test('quotes the newest day that is whole on every line', () => {
    expect(describeOverlay(overlay, CONTEXT)?.statement).toBe(
      'Daily renewable share on 4 January 2027: Germany 50.0%, Netherlands 40.0% (incomplete)',
    );
  });

  test("credits each line's own source in the CSV", () => {
    const csv = formatTableCsv(tabulateOverlay(overlay, 'ct'), {
      sourceIds: ['entsoe', 'energy-charts'],
    });

    expect(csv).toContain('NL,,2027-01-04,40,incomplete,"Energy-Charts, via Wattvane"');
  });

  test('notes every qualifier under the chart', () => {
    expect(listOverlayNotes(overlay)).toEqual([
      'Germany: partial on 6 Jan',
      'Netherlands: incomplete',
      '7 Jan: so far',
    ]);
  });
});
