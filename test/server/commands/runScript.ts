import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const PROJECT_ROOT = path.join(__dirname, '../../..');

interface ScriptOptions {
  environment?: Record<string, string | undefined>;
  workingDirectory?: string;
}

/** Runs one of the project's npm scripts with its output piped. */
export async function runScript(name: string, args: string[], options: ScriptOptions = {}) {
  const child = spawn('npm', ['--prefix', PROJECT_ROOT, 'run', '--silent', name, '--', ...args], {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}
