import { ENERGY_SOURCES } from '../../../../src/domain/generation/GenerationSample';
import type { GenerationMix } from '../../../../src/domain/generation/generation';
import { getGenerationHistory } from '../../../../src/domain/generation/generationHistory';
import { getRenewableTrend } from '../../../../src/domain/generation/renewableTrend';
import { getLowCarbonShare, listGroupShares } from '../../../../src/domain/generation/sourceGroups';
import { addDays } from '../../../../src/domain/time/calendar';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';
import { buildGeneration } from '../../../app/support/fixtures';
import { buildMixSeries } from '../../../app/support/seriesFixtures';

const TODAY = '2027-01-07';
const EVEN_MIX = { solar: 500, gas: 500 };

function buildHours(date: string, mixes: (GenerationMix | null)[]) {
  return buildMixSeries(new Date(getMarketDayStart(date)).toISOString(), mixes);
}

const repeatMix = (mix: GenerationMix | null, count: number) =>
  Array<GenerationMix | null>(count).fill(mix);

describe('getGenerationHistory', () => {
  test('finds the step of rows without minutes, and keeps a gap', () => {
    const samples = buildMixSeries(
      '2027-01-07T10:00:00Z',
      [EVEN_MIX, EVEN_MIX, null, EVEN_MIX],
      15,
    );

    const { slots } = getGenerationHistory(samples, '24h', TODAY)!;

    expect(slots).toHaveLength(96);
    expect(slots.slice(-4).map((slot) => slot.mean?.mix)).toEqual([
      EVEN_MIX,
      EVEN_MIX,
      undefined,
      EVEN_MIX,
    ]);
  });

  test('counts an hourly interval once among quarters', () => {
    const samples = [
      ...buildGeneration('DE', { gas: 100 }, '2027-01-07T10:00:00Z').map((row) => ({
        ...row,
        minutes: 60,
      })),
      ...buildGeneration('DE', { gas: 600 }, '2027-01-07T11:00:00Z').map((row) => ({
        ...row,
        minutes: 15,
      })),
    ];

    expect(getGenerationHistory(samples, '24h', TODAY)?.mean).toMatchObject({
      minutes: 75,
      mix: { gas: 200 },
    });
  });

  test('takes daily rows without minutes as whole days, across a clock change', () => {
    const samples = ['2027-03-27', '2027-03-28', '2027-03-29'].flatMap((date, index) =>
      buildHours(date, [{ gas: index }]),
    );

    const { slots } = getGenerationHistory(samples, '1y', '2027-03-30')!;

    expect(
      slots.slice(-3).map(({ mean, qualifier }) => [mean?.mix.gas, mean?.minutes, qualifier]),
    ).toEqual([
      [0, 1440, null],
      [1, 1380, null],
      [2, 1440, null],
    ]);
  });
});

describe('getRenewableTrend', () => {
  test('divides energy by energy', () => {
    const mixes = [
      ...repeatMix({ solar: 900, gas: 100 }, 12),
      ...repeatMix({ solar: 0, gas: 3000 }, 12),
    ];

    expect(
      getRenewableTrend(buildHours('2027-01-06', mixes), '30d', TODAY)?.headlineDay.sharePct,
    ).toBe(22.5);
  });

  test.each([
    ['2027-03-28', 23],
    ['2026-10-25', 25],
  ])('gives %s exactly its %i hours', (date, hourCount) => {
    const samples = buildHours(date, [...repeatMix(EVEN_MIX, hourCount), { solar: 0, gas: 900 }]);

    const { days } = getRenewableTrend(samples, '30d', addDays(date, 1))!;

    expect(days.slice(-2)).toMatchObject([
      { date, sharePct: 50, qualifier: null },
      { sharePct: 0, qualifier: 'running' },
    ]);
  });

  test('keeps a partial day out of the headline and the extremes', () => {
    const samples = buildHours('2027-01-04', [
      ...repeatMix(EVEN_MIX, 24),
      ...repeatMix({ solar: 900 }, 21),
    ]);

    const trend = getRenewableTrend(samples, '30d', TODAY)!;

    expect(trend.days.at(-1)).toMatchObject({ date: '2027-01-05', qualifier: 'partial' });
    expect([trend.headlineDay.date, trend.highestDay?.date]).toEqual(['2027-01-04', '2027-01-04']);
  });

  test('leaves a day without reports as a gap', () => {
    const samples = buildHours('2027-01-05', [
      ...repeatMix(EVEN_MIX, 24),
      ...repeatMix(null, 24),
      EVEN_MIX,
    ]);

    const { days } = getRenewableTrend(samples, '30d', TODAY)!;

    expect(days.slice(-3).map((day) => day.sharePct)).toEqual([50, null, 50]);
  });
});

describe('source groups', () => {
  test('hold every source exactly once', () => {
    const mix = Object.fromEntries(ENERGY_SOURCES.map((source) => [source, 1]));

    expect(listGroupShares(mix).map((group) => group.mw)).toEqual([5, 1, 4, 1]);
  });

  test('are null, not zero, where nothing was reported', () => {
    expect(listGroupShares(EVEN_MIX).map((group) => group.sharePct)).toEqual([50, null, 50, null]);
  });

  test('give a low-carbon share only where there is nuclear', () => {
    expect(getLowCarbonShare({ hydro: 200, nuclear: 700, gas: 100 })).toBe(90);
    expect(getLowCarbonShare({ ...EVEN_MIX, nuclear: 0 })).toBeNull();
  });
});
