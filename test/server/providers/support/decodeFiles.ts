// Runs as a child process with a heap limit. Prints one line for each job in its JSON argument.
import { readFile } from 'node:fs/promises';
import { SAMPLE_RESPONSES } from '../cases/allCases';

export interface DecodeJob {
  /** The provider and the dataset, separated by a space. */
  feed: string;
  filePath: string;
}

async function decodeFile({ feed, filePath }: DecodeJob) {
  const endpoints = SAMPLE_RESPONSES.map((sample) => sample.endpoint);
  const endpoint = endpoints.find(({ provider, dataset }) => `${provider} ${dataset}` === feed)!;
  const body = await readFile(filePath);
  const batches = await endpoint.decodeResponse({ status: 200, body }, { logWarning: () => {} });
  return `Decoded ${batches.length} batches`;
}

async function decodeFiles(jobs: DecodeJob[]) {
  for (const job of jobs) console.log(await decodeFile(job).catch(String));
}

void decodeFiles(JSON.parse(process.argv[2]!));
