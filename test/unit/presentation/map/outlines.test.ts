import { LNG_AREA } from '../../../../src/domain/places/areas';
import { COUNTRIES } from '../../../../src/domain/places/countries';
import { GAS_POINTS } from '../../../../src/domain/places/gasPoints';
import { getLngApproach } from '../../../../src/presentation/map/lngApproaches';
import { findOutlineCodeAt } from '../../../../src/presentation/map/outlines';

test("every country's centroid lies in its own outline", () => {
  expect(COUNTRIES.map(({ centroid }) => findOutlineCodeAt(centroid))).toEqual(
    COUNTRIES.map(({ code }) => code),
  );
});

test.each([
  ['Crimea', 'UA', 45.1, 34.1],
  ['Northern Cyprus', 'CY', 35.25, 33.6],
  ['Åland', 'FI', 60.2, 19.95],
  ['Tenerife', 'ES', 28.27, -16.6],
  ['Kosovo', 'XK', 42.6, 20.9],
])('%s belongs to %s', (_, code, lat, lon) => {
  expect(findOutlineCodeAt({ lat, lon })).toBe(code);
});

test('Russia, which crosses 180°, does not cover the Norwegian Sea', () => {
  expect(findOutlineCodeAt({ lat: 67, lon: 0 })).toBeUndefined();
});

test('every LNG terminal is approached from the sea', () => {
  const terminals = GAS_POINTS.filter(({ areaB }) => areaB === LNG_AREA);
  const codes = terminals.map((terminal) => findOutlineCodeAt(getLngApproach(terminal)));

  expect(new Set(codes)).toEqual(new Set([undefined]));
});
