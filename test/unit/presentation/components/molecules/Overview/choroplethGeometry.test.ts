import { COUNTRIES } from '../../../../../../src/domain/places/countries';
import {
  findCountryCodeAt,
  getLabelPoint,
  toViewBoxPoint,
} from '../../../../../../src/presentation/components/molecules/Overview/choroplethGeometry';

const OFFSETS = [
  [0, 0],
  [-7, 0],
  [7, 0],
  [0, -7],
  [0, 7],
] as const;

test.each(COUNTRIES.map(({ code }) => code))(
  'a tap within 7 units of its label means %s',
  (code) => {
    const { x, y } = getLabelPoint(code);

    const codes = OFFSETS.map(([offsetX, offsetY]) =>
      findCountryCodeAt({ x: x + offsetX, y: y + offsetY }),
    );

    expect(new Set(codes)).toEqual(new Set([code]));
  },
);

test.each([
  ['Sicily', { lat: 37.6, lon: 14 }, 'IT'],
  ['Brittany', { lat: 48.2, lon: -3 }, 'FR'],
  ['the sea near Malta', { lat: 35, lon: 16.5 }, 'MT'],
  ['the Atlantic', { lat: 46, lon: -8 }, undefined],
  ['England', { lat: 52.5, lon: -1.5 }, undefined],
])('a tap on %s', (_name, position, expectedCode) => {
  expect(findCountryCodeAt(toViewBoxPoint(position))).toBe(expectedCode);
});
