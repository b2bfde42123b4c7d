import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_RESPONSE_BYTES } from '../providers/limits';
import { previewBatches } from '../datasets/previewBatches';
import { selectBatches } from '../datasets/batch';
import type { Feed } from '../ingest/Feed';
import { parseImportArguments } from './importArguments';

export interface ImportReport {
  /** The rows as a JSON array for a dry run, and otherwise a summary. */
  output: string;
  warnings: string[];
}

async function readResponseFile(filePath: string): Promise<Buffer> {
  const { size } = await stat(filePath);
  if (size > MAX_RESPONSE_BYTES) throw new Error(`${filePath} exceeds ${MAX_RESPONSE_BYTES} bytes`);
  return readFile(filePath);
}

/** Decodes a saved response as the worker would, and stores or prints the dataset that `args` names. */
export async function importResponse(
  args: string[],
  nowMs: number,
  feeds?: readonly Feed[],
): Promise<ImportReport> {
  const { endpoint, dataset, file, target, isDryRun } = parseImportArguments(args, feeds);
  // npm runs scripts in the project root, and names the user's directory in INIT_CWD.
  const body = await readResponseFile(path.resolve(process.env.INIT_CWD ?? '.', file));
  const warnings: string[] = [];
  const decodedBatches = await endpoint.decodeResponse(
    { status: null, body },
    { target, logWarning: (message) => warnings.push(message) },
  );
  const batches = selectBatches(decodedBatches, dataset);
  if (isDryRun) return { output: JSON.stringify(previewBatches(batches, nowMs)), warnings };

  // Loaded here so that a dry run does not wait for the database modules.
  const { storeImport } = await import('./storeImport');
  const { rowCount, newestAt, problems, destination } = await storeImport(
    endpoint.provider,
    batches,
    nowMs,
  );
  const newestSentence = newestAt ? ` The newest is at ${newestAt}.` : '';
  return {
    output: `Imported ${rowCount} rows into ${destination}.${newestSentence}`,
    warnings: [...new Set([...warnings, ...problems])],
  };
}
