import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toBuffer } from './support/decode';
import type { DecodeJob } from './support/decodeFiles';
import { OVERSIZED_RESPONSES } from './cases/allCases';

const HEAP_LIMIT_MB = 192;

/** The outcome of each of `OVERSIZED_RESPONSES`, from one child process with a small heap. */
async function decodeUnderHeapLimit(directory: string): Promise<string[]> {
  const jobs: DecodeJob[] = [];
  for (const [, feed, buildBody] of OVERSIZED_RESPONSES) {
    const filePath = path.join(directory, String(jobs.length));
    await writeFile(filePath, toBuffer(await buildBody()));
    jobs.push({ feed, filePath });
  }
  const script = path.join(__dirname, 'support/decodeFiles.ts');
  const nodeArguments = [
    `--max-old-space-size=${HEAP_LIMIT_MB}`,
    '--import',
    'tsx',
    script,
    JSON.stringify(jobs),
  ];
  return execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }).split('\n');
}

describe(`with a heap of ${HEAP_LIMIT_MB} MB`, () => {
  let directory: string;
  let outcomes: string[];

  before(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'wattvane-limits-'));
    outcomes = await decodeUnderHeapLimit(directory);
  });

  after(() => rm(directory, { recursive: true }));

  OVERSIZED_RESPONSES.forEach(([description, , , message], index) => {
    it(`refuses ${description}`, () => {
      assert.match(outcomes[index]!, /^ProviderError: /);
      assert.match(outcomes[index]!, message);
    });
  });
});
