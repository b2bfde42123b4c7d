import { scaleLinear } from 'd3-scale';
import fc from 'fast-check';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { getMarketDaySpan } from '../../../src/domain/time/marketTime';
import {
  createDateAxis,
  createTimeAxis,
} from '../../../src/presentation/components/molecules/Chart/chartAxes';
import {
  listVertices,
  placeLabels,
} from '../../../src/presentation/components/molecules/Chart/chartGeometry';
import { getChartLayout } from '../../../src/presentation/components/molecules/Chart/chartLayout';
import { createTestFormatter, formatter } from '../../support/englishFormatter';

const createScales = (pointCount: number, width: number) => ({
  x: scaleLinear([0, pointCount], [0, width]),
  y: scaleLinear(),
});

describe('createTimeAxis', () => {
  test.each([
    ['Europe/Lisbon', 1, 'Wed 6 Jan, 23:00–00:00'],
    ['Europe/Helsinki', 23, 'Thu 7 Jan, 01:00–02:00'],
    ['America/Los_Angeles', 9, 'Wed 6 Jan, 15:00–16:00'],
  ])('labels a market day in %s', (timeZone, midnightIndex, firstLabel) => {
    const axis = createTimeAxis(
      getMarketDaySpan('2027-01-07'),
      HOUR_MS,
      createTestFormatter({ timeZone }),
    );

    expect(axis.ticks.find((tick) => tick.hasRule)?.index).toBe(midnightIndex);
    expect(axis.getPointLabel(0)).toBe(firstLabel);
  });

  test.each([
    ['2027-03-28', 11],
    ['2026-10-25', 13],
  ])('puts noon of %s at hour %i', (date, expectedIndex) => {
    const { ticks } = createTimeAxis(getMarketDaySpan(date), HOUR_MS, formatter);

    expect(ticks).toContainEqual({ index: expectedIndex, label: '12:00' });
  });
});

test('listVertices samples a dense series and keeps the edges of a one-point gap', () => {
  const values = Array.from({ length: 720 }, (_, index) => (index === 101 ? null : index));

  const vertices = listVertices(createScales(720, 200), values);

  const gapIndex = vertices.findIndex((vertex) => vertex._y === null);
  expect(vertices.length).toBeLessThan(250);
  expect(vertices.slice(gapIndex - 1, gapIndex + 2).map((vertex) => vertex._y)).toEqual([
    100,
    null,
    102,
  ]);
});

test('placeLabels drops hours before the names of days', () => {
  const ticks = ['12:00', 'Today', '12:00', 'Tomorrow'].map((label, index) => ({
    index,
    label,
    hasRule: index % 2 === 1,
  }));

  expect(placeLabels(ticks, (index) => 20 + index * 35, 200).map(({ label }) => label)).toEqual([
    'Today',
    'Tomorrow',
  ]);
});

test('the y axis contains every value, and has at least two distinct labels', () => {
  const axis = createDateAxis(['2027-01-07'], formatter);
  const thousandths = fc.integer({ min: -500_000, max: 90_000_000 });
  const property = fc.property(thousandths, fc.nat(5_000_000), (first, spread) => {
    const valueRange = [first / 1000, (first + spread) / 1000] as const;

    const { scales, plot, yLabels } = getChartLayout({ axis, valueRange }, 300, 200, formatter);

    expect(scales.y(valueRange[0])).toBeLessThanOrEqual(plot.bottom + 0.01);
    expect(scales.y(valueRange[1])).toBeGreaterThanOrEqual(plot.top - 0.01);
    expect(new Set(yLabels.map(({ label }) => label)).size).toBe(Math.max(yLabels.length, 2));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
