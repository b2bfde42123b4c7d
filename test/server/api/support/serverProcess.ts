import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { UNLIMITED_RATE } from './testApi';
import { waitUntil } from './waitUntil';

const REPOSITORY_ROOT = path.join(__dirname, '../../../..');

/** Blank values keep a developer's `.env` from applying. */
const BASE_VARIABLES = {
  DATABASE_URL: '',
  HOST: '127.0.0.1',
  PORT: '0',
  GIE_KEY: '',
  ENTSOE_TOKEN: '',
  TRUST_PROXY: '',
  RESTRICTED_PRICES: '',
  RATE_LIMIT_PER_MINUTE: UNLIMITED_RATE,
};

export const NODE_COMMAND = [process.execPath, '--import', 'tsx'];
export const SERVER_COMMAND = [...NODE_COMMAND, 'server/src/main.ts'];
export const API_COMMAND = [...SERVER_COMMAND, '--role', 'api'];

/** Runs `command` in a process group of its own, which the cleanup of `context` kills. */
export function spawnServer(
  context: { after(cleanup: () => Promise<void>): void },
  [executable, ...commandArguments]: string[],
  variables: Record<string, string>,
) {
  const child = spawn(executable!, commandArguments, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...BASE_VARIABLES, ...variables },
    detached: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  let hasExited = false;
  const exitCode = once(child, 'close').then(([code]) => {
    hasExited = true;
    return code as number | null;
  });
  const signalGroup = (signal: NodeJS.Signals) => process.kill(-child.pid!, signal);
  context.after(async () => {
    if (!hasExited) signalGroup('SIGKILL');
    await exitCode;
  });

  async function waitForOutput(pattern: RegExp) {
    await waitUntil(`the server prints ${pattern}`, () => hasExited || pattern.test(output.stdout));
    const match = pattern.exec(output.stdout);
    if (!match) throw new Error(`The server exited before printing ${pattern}: ${output.stderr}`);
    return match;
  }

  const waitForUrl = async () => (await waitForOutput(/listening at (http[^"]+)"/))[1]!;
  return { child, output, exitCode, signalGroup, waitForOutput, waitForUrl };
}
