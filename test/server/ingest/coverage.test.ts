import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupIntoChunks, mergeRanges, subtractRanges } from '../../../server/src/ingest/coverage';
import { addDays, listDates } from '../../../src/domain/time/calendar';

const rangeArbitrary = fc.tuple(fc.nat(60), fc.nat(30)).map(([offset, length]) => ({
  from: addDays('2026-01-01', offset),
  to: addDays('2026-01-01', offset + length),
}));

test('ranges that touch or overlap merge, and others stay apart', () => {
  const merged = mergeRanges([
    { from: '2026-01-10', to: '2026-01-12' },
    { from: '2026-01-01', to: '2026-01-05' },
    { from: '2026-01-02', to: '2026-01-03' },
    { from: '2026-01-06', to: '2026-01-08' },
  ]);

  assert.deepEqual(merged, [
    { from: '2026-01-01', to: '2026-01-08' },
    { from: '2026-01-10', to: '2026-01-12' },
  ]);
});

test('missing chunks hold each uncovered day once, newest first, within the chunk size', () => {
  const property = fc.property(
    rangeArbitrary,
    fc.array(rangeArbitrary, { maxLength: 3 }),
    fc.integer({ min: 1, max: 10 }),
    (window, coveredRanges, chunkDays) => {
      const coveredDates = new Set(coveredRanges.flatMap(listDates));
      const expectedDates = listDates(window).filter((date) => !coveredDates.has(date));

      const missingRanges = subtractRanges([window], coveredRanges);
      const chunks = groupIntoChunks(missingRanges, chunkDays).map(listDates);

      assert.deepEqual(missingRanges.flatMap(listDates), expectedDates);
      assert.deepEqual(
        chunks
          .toReversed()
          .flat()
          .filter((date) => !coveredDates.has(date)),
        expectedDates,
      );
      assert.ok(chunks.every((dates) => dates.length <= chunkDays));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
