// Loads a saved provider reply through the worker's own decoder.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_REPLY_BYTES } from '../providers/limits';
import { runCommand } from '../runCommand';
import { previewBatches } from '../store/previewBatches';
import { parseImportArguments } from './importArguments';

async function readReplyFile(filePath: string): Promise<Buffer> {
  const { size } = await stat(filePath);
  if (size > MAX_REPLY_BYTES) throw new Error(`${filePath} exceeds ${MAX_REPLY_BYTES} bytes`);
  return readFile(filePath);
}

async function importReply(): Promise<void> {
  const { endpoint, file, target, isDryRun } = parseImportArguments(process.argv.slice(2));
  // npm runs scripts in the project root, and names the user's directory in INIT_CWD.
  const body = await readReplyFile(path.resolve(process.env.INIT_CWD ?? '.', file));
  const warnings: string[] = [];
  const batches = await endpoint.decodeReply(
    { status: null, body },
    { target, logWarning: (message) => warnings.push(message) },
  );

  if (isDryRun) {
    console.log(JSON.stringify(previewBatches(batches, Date.now())));
  } else {
    // Loaded here so that a dry run does not wait for the database modules.
    const { storeImport } = await import('./storeImport');
    const { rowCount, newestAt } = await storeImport(endpoint.provider, batches, Date.now());
    console.log(`Imported ${rowCount} rows${newestAt ? `, the newest at ${newestAt}` : ''}.`);
  }
  // Printed last, so that a failure stays the only line on stderr.
  for (const warning of warnings) console.error(`Warning: ${warning}`);
}

void runCommand(importReply);
