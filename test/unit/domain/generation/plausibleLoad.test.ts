import { selectPlausibleLoad } from '../../../../src/domain/generation/plausibleLoad';
import { getCountry } from '../../../../src/domain/places/countries';
import { HOUR_MS } from '../../../../src/domain/time/durations';

const MIDNIGHT_MS = Date.parse('2026-11-09T23:00Z');

function selectHours(country: string, values: (number | null)[]) {
  const hours = values.flatMap((mw, index) =>
    mw === null ? [] : { startMs: MIDNIGHT_MS + index * HOUR_MS, minutes: 60, mw },
  );
  return selectPlausibleLoad(hours, getCountry(country)).map(({ mw }) => mw);
}

it('drops a placeholder, even as the first value', () => {
  expect(selectHours('AT', [1, 6000, 6100])).toEqual([6000, 6100]);
});

it('drops a spike, and keeps the values after it', () => {
  expect(selectHours('AT', [6000, 60_000, 6100])).toEqual([6000, 6100]);
});

it('drops the hours in which a zone is missing from the total', () => {
  expect(selectHours('DK', [4500, 2800, 2900, 4600])).toEqual([4500, 4600]);
});

it('keeps the same fall in a country with one zone', () => {
  expect(selectHours('LU', [450, 280, 290, 460])).toEqual([450, 280, 290, 460]);
});

it("keeps an evening's gradual fall", () => {
  const values = [48_000, 43_000, 37_000, 32_000, 28_000, 24_000];
  expect(selectHours('IT', values)).toEqual(values);
});

it('keeps a lower value after a gap', () => {
  expect(selectHours('IT', [48_000, null, null, 32_000])).toEqual([48_000, 32_000]);
});

it('accepts a lower level once it has lasted for a day', () => {
  expect(selectHours('DK', [4500, ...Array(25).fill(2800)])).toEqual([4500, 2800]);
});
