import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';

/** An entry of a provider's index.json, with the recorded body. */
export interface Recording {
  file: string;
  feed: string;
  request: string;
  /** Its fields differ from one recording to the next. */
  expect: Record<string, any>;
  body: Buffer;
}

/** Defines one test for each real response under RECORDINGS_DIR. */
export function describeRecordings(
  provider: string,
  checkRecording: (recording: Recording) => Promise<void>,
): void {
  const directory = process.env.RECORDINGS_DIR;
  describe(`${provider} recordings`, { skip: !directory && 'RECORDINGS_DIR is not set' }, () => {
    const readFile = (name: string) => readFileSync(path.join(directory!, provider, name));
    for (const entry of JSON.parse(readFile('index.json').toString())) {
      it(entry.file, () => checkRecording({ ...entry, body: readFile(entry.file) }));
    }
  });
}

/** `expected` was rounded to `decimals` places. Null expects a missing value. */
export function assertRounded(
  actual: number | null | undefined,
  expected: number | null,
  decimals: number,
): void {
  if (expected === null) return assert.equal(actual ?? null, null);
  assert.ok(
    Math.abs((actual ?? NaN) - expected) <= 0.501 * 10 ** -decimals,
    `${actual} does not round to ${expected}`,
  );
}

export function sumValues(values: (number | null)[]): number {
  return values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
}

export function findValueAt(points: SeriesPoint[], instant: string): number | null {
  return points.find((point) => point.startMs === Date.parse(instant))?.value ?? null;
}

export function assertValuesAt(
  points: SeriesPoint[],
  expected: Record<string, number | null>,
): void {
  for (const [instant, value] of Object.entries(expected)) {
    assert.equal(findValueAt(points, instant), value, instant);
  }
}

export function assertExtent(
  points: SeriesPoint[],
  count: number,
  first: string,
  last: string,
): void {
  assert.deepEqual(
    [points.length, points[0]?.startMs, points.at(-1)?.startMs],
    [count, Date.parse(first), Date.parse(last)],
  );
}
