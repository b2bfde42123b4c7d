// Runs our code on the Hermes that npm offers, which is older than the app's and has no Intl.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const BINARY_DIRECTORIES: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};

const SYSTEM = `${process.platform} ${process.arch}`;

/** Null where Hermes can run. */
export const HERMES_SKIP_REASON =
  SYSTEM in BINARY_DIRECTORIES ? null : `hermes-engine-cli has no binary for ${SYSTEM}`;

/** What the app's engine has and this one lacks. */
const POLYFILLS = `Object.defineProperty(Array.prototype, 'at', {
  value: function (index) { return this[index < 0 ? this.length + index : index]; },
});`;

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

async function runBinary(name: string, binaryArguments: string[]): Promise<string> {
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
  const binaryPath = path.join(packageDirectory, BINARY_DIRECTORIES[SYSTEM]!, name);
  const options = { maxBuffer: MAX_OUTPUT_BYTES };
  return (await promisify(execFile)(binaryPath, binaryArguments, options)).stdout;
}

/** A script that puts the module's exports in the variable `entry`. */
async function bundleModule(modulePath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [modulePath],
    bundle: true,
    globalName: 'entry',
    target: 'es2019',
    write: false,
  });
  const transformed = await transformAsync(outputFiles[0]!.text, {
    configFile: false,
    filename: 'bundle.js',
    sourceType: 'script',
    compact: true,
    presets: [
      ['babel-preset-expo', { enableBabelRuntime: false, worklets: false, reanimated: false }],
    ],
  });
  return transformed!.code!;
}

/** Calls a function that `modulePath` exports, as optimised bytecode. Input and result are JSON. */
export async function runOnHermes<Input, Result>(
  modulePath: string,
  { name }: (input: Input) => Result | Promise<Result>,
  input: Input,
): Promise<Result> {
  const script = `${POLYFILLS}\n${await bundleModule(modulePath)}
    Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input))}))
      .then(entry.${name})
      .then(
        function (result) { print(JSON.stringify({ result: result })); },
        function (error) { print(JSON.stringify({ error: error.stack })); },
      );`;
  const directory = await mkdtemp(path.join(tmpdir(), 'wattvane-hermes-'));
  try {
    const scriptPath = path.join(directory, 'main.js');
    const bytecodePath = path.join(directory, 'main.hbc');
    await writeFile(scriptPath, script);
    await runBinary('hermesc', ['-O', '-w', '-emit-binary', '-out', bytecodePath, scriptPath]);
    const { result, error } = JSON.parse(await runBinary('hermes', [bytecodePath]));
    if (error) throw new Error(`${name} failed on Hermes: ${error}`);
    return result;
  } finally {
    await rm(directory, { recursive: true });
  }
}
