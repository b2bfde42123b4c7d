// Starts the Android release bundle in a Node context whose native side is stubbed.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { format } from 'node:util';
import vm from 'node:vm';
import { createNativeGlobals } from './nativeStubs';
import { createViewTree } from './viewTree';

export interface BootOptions {
  /** Such as `de-AT`. */
  locale: string;
  storage?: Record<string, string>;
  fetchResponse(requestPath: string): Promise<Response>;
}

export interface BootResult {
  /** The source text of the modules that were evaluated until the Dashboard was mounted. */
  firstScreenKb: number;
  /** The same once every response is shown. */
  loadedKb: number;
  requestPaths: string[];
  texts: string[];
  testIds: string[];
}

export const MAX_FIRST_SCREEN_KB = 1500;

const BOOT_TIMEOUT_MS = 60_000;

/** Longer than the 50 ms after which a list mounts its next cards. */
const IDLE_PERIOD_MS = 120;

const HERMES_INTL_SCRIPT = new vm.Script(
  readFileSync(path.join(__dirname, '../support/hermesIntl.js'), 'utf8'),
);

/** `exportDirectory` is the output of `expo export --no-bytecode`. */
export function findBundlePath(exportDirectory: string, platform: string): string {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.js'))!,
  );
}

export function loadAndroidBundle(exportDirectory: string): vm.Script {
  const filename = findBundlePath(exportDirectory, 'android');
  return new vm.Script(readFileSync(filename, 'utf8'), { filename });
}

/** Wraps Metro's `__d`, which defines a module. */
function observeModules(globals: object, onEvaluate: (source: string) => void): void {
  type Callable = (...parameters: unknown[]) => void;
  let defineModule: Callable;
  Object.defineProperty(globals, '__d', {
    set: (value) => (defineModule = value),
    get:
      () =>
      (factory: Callable, ...details: unknown[]) =>
        defineModule(
          (...parameters: unknown[]) => {
            onEvaluate(String(factory));
            factory(...parameters);
          },
          ...details,
        ),
  });
}

/** Runs the app until it is idle. Throws if it logs an error or shows no Dashboard. */
export async function bootBundle(bundle: vm.Script, options: BootOptions): Promise<BootResult> {
  const requestPaths: string[] = [];
  const responses: Promise<void>[] = [];
  const errors: string[] = [];
  const timers: NodeJS.Timeout[] = [];
  let evaluatedBytes = 0;
  let firstScreenBytes: number | undefined;
  let isIdle = false;

  const reportError = (...details: unknown[]) => void errors.push(format(...details));

  async function answerRequest(requestPath: string, requestId: number): Promise<void> {
    const response = await options.fetchResponse(requestPath);
    const text = await response.text();
    const emit = (name: string, ...details: unknown[]) =>
      globals.__rctDeviceEventEmitter.emit(name, [requestId, ...details]);
    emit('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers));
    emit('didReceiveNetworkData', text);
    emit('didCompleteNetworkResponse', '', false);
  }

  function sendRequest(url: string, requestId: number): void {
    const { pathname, search } = new URL(url);
    isIdle = false;
    requestPaths.push(pathname + search);
    responses.push(answerRequest(pathname + search, requestId).catch(reportError));
  }

  function startTimer(callback: () => void, delayMs?: number): number {
    return timers.push(setTimeout(callback, delayMs) as unknown as NodeJS.Timeout);
  }

  const stopTimer = (timerId: number) => clearTimeout(timers[timerId - 1]);
  const tree = createViewTree(() => {
    isIdle = false;
    if (tree.listViews().some(({ props }) => props.testID === 'screen-Dashboard')) {
      firstScreenBytes ??= evaluatedBytes;
    }
  });
  const storage = new Map(Object.entries(options.storage ?? {}));
  const globals: vm.Context = {
    ...createNativeGlobals(
      { locale: options.locale, storage, sendRequest, reportError },
      tree.uiManager,
    ),
    console: { ...console, log: () => {}, error: reportError, warn: reportError },
    setTimeout: startTimer,
    clearTimeout: stopTimer,
    requestAnimationFrame: startTimer,
    cancelAnimationFrame: stopTimer,
    TextEncoder,
  };
  observeModules(globals, (source) => (evaluatedBytes += Buffer.byteLength(source)));

  try {
    vm.createContext(globals);
    HERMES_INTL_SCRIPT.runInContext(globals);
    bundle.runInContext(globals, { displayErrors: false });
    globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    const deadlineMs = Date.now() + BOOT_TIMEOUT_MS;
    while (errors.length === 0 && !(isIdle && firstScreenBytes !== undefined)) {
      if (Date.now() > deadlineMs) reportError(`No idle Dashboard after ${BOOT_TIMEOUT_MS} ms`);
      await Promise.all(responses);
      isIdle = true;
      tree.sendLayoutEvents();
      await sleep(IDLE_PERIOD_MS);
    }
  } catch (error) {
    reportError(error);
  } finally {
    timers.forEach(clearTimeout);
  }
  if (errors.length > 0) throw new Error(`The bundle failed to start: ${errors[0]}`);
  return {
    firstScreenKb: Math.round(firstScreenBytes! / 1000),
    loadedKb: Math.round(evaluatedBytes / 1000),
    requestPaths,
    texts: tree.listViews().flatMap(({ props }) => props.text ?? []),
    testIds: tree.listViews().flatMap(({ props }) => props.testID ?? []),
  };
}
