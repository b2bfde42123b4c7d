import { pairs } from 'd3-array';
import { hcl } from 'd3-color';
import fc from 'fast-check';
import { getChartLayout } from '../../../src/presentation/components/molecules/Chart/chartLayout';
import type { LabelledSeries } from '../../../src/presentation/components/molecules/Chart/chartTypes';
import {
  toPrintFills,
  toPrintLines,
} from '../../../src/presentation/components/molecules/Chart/printStyles';
import { placeSeriesLabels } from '../../../src/presentation/components/molecules/Print/placeSeriesLabels';
import { spreadLabels } from '../../../src/presentation/components/molecules/Print/spreadLabels';
import { sourceColors } from '../../../src/presentation/components/theme/palette';
import { formatter } from '../../support/englishFormatter';

const POINT_COUNT = 50;
const SOURCES = Object.entries(sourceColors).map(([name, color]) => ({ name, color }));
const AXIS = { pointCount: POINT_COUNT, ticks: [], getPointLabel: String };
const CHART_LAYOUT = getChartLayout({ axis: AXIS, valueRange: [0, 100] }, 600, 300, formatter);
const { plot, scales } = CHART_LAYOUT;

function repeatValue(value: number, count = POINT_COUNT) {
  return Array.from({ length: POINT_COUNT }, (_, index) => (index < count ? value : null));
}

function buildLine(values: (number | null)[]): LabelledSeries {
  return { name: 'Germany', color: 'black', shape: 'line', values, formatLastValue: String };
}

function buildLayer(values: (number | null)[]): LabelledSeries {
  return { name: 'Solar', color: 'black', shape: 'layer', values, lowValues: repeatValue(0) };
}

describe('placeSeriesLabels', () => {
  test('a line is named in the margin, level with its last value', () => {
    const [label] = placeSeriesLabels([buildLine(repeatValue(40))], CHART_LAYOUT);

    expect(label).toMatchObject({ position: 'margin', valueText: '40' });
    expect(label.y).toBeCloseTo(scales.y(40));
  });

  test('a line that ends early is named beside its end, clear of another line', () => {
    const [label] = placeSeriesLabels(
      [buildLine(repeatValue(40, 3)), buildLine(repeatValue(41))],
      CHART_LAYOUT,
    );

    expect(label.position).toBe('nearby');
    expect(Math.abs(label.y - scales.y(41))).toBeGreaterThanOrEqual(label.height / 2);
  });

  test('a thick layer is named inside, clear of a line across it', () => {
    const [label] = placeSeriesLabels(
      [buildLayer(repeatValue(60)), buildLine(repeatValue(30))],
      CHART_LAYOUT,
    );

    expect(label.position).toBe('inside');
    expect(Math.abs(label.y - scales.y(30))).toBeGreaterThanOrEqual(label.height / 2);
  });

  test('no name stands in a gap of its layer', () => {
    const [label] = placeSeriesLabels([buildLayer(repeatValue(60, 10))], CHART_LAYOUT);

    expect(label.x + label.width).toBeLessThanOrEqual(scales.x(9));
  });

  test('the leader of a thin layer starts where the layer is last visible', () => {
    const values = repeatValue(2, 48).map((value) => value ?? 0);

    const [label] = placeSeriesLabels([buildLayer(values)], CHART_LAYOUT);

    expect(label.x).toBeGreaterThan(plot.right);
    expect(label.target).toEqual({ x: scales.x(47), y: scales.y(1) });
  });

  test('a thin layer that ends early is named there, not across the plot', () => {
    const [label] = placeSeriesLabels([buildLayer(repeatValue(2, 10))], CHART_LAYOUT);

    expect(label.position).toBe('nearby');
  });

  test('a series that draws nothing gets no label', () => {
    const seriesList = [buildLine(repeatValue(1, 0)), buildLayer(repeatValue(0))];

    expect(placeSeriesLabels(seriesList, CHART_LAYOUT)).toEqual([]);
  });
});

test('spread labels neither overlap nor leave their bounds', () => {
  const label = fc.record({ y: fc.integer({ min: 0, max: 300 }), height: fc.constantFrom(14, 28) });

  fc.assert(
    fc.property(fc.array(label, { maxLength: 10 }), (labels) => {
      const edges = spreadLabels(labels, 0, 300).flatMap(({ y, height }) => [
        y - height / 2,
        y + height / 2,
      ]);

      for (const [upper, lower] of pairs([0, ...edges, 300]))
        expect(lower - upper).toBeGreaterThan(-1e-6);
    }),
    { seed: 19 },
  );
});

test('neighbouring fills differ in greyscale, for any order of sources', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(SOURCES), (sources) => {
      const lightnesses = toPrintFills(sources).map(({ color }) => hcl(color).l);

      for (const [first, second] of pairs(lightnesses))
        expect(Math.abs(first - second)).toBeGreaterThan(18);
    }),
    { seed: 19 },
  );
});

test('every line is dark enough for its name to have a contrast of 4.5 on white', () => {
  const lightnesses = toPrintLines(SOURCES).map(({ color }) => hcl(color).l);

  expect(Math.max(...lightnesses)).toBeLessThan(49.8);
});
