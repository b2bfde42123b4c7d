// The globals through which React Native's JavaScript reaches an Android phone.
import { EventEmitter } from 'node:events';

export interface Device {
  /** Such as `de-AT`. */
  locale: string;
  /** The content of AsyncStorage. */
  storage: Map<string, string>;
  sendRequest(url: string, requestId: number): void;
  reportError(error: unknown): void;
}

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** No arrow function, since it also stands in for native classes. */
function doNothing(): void {}

/** Has `members`, and a function that does nothing under every other name. */
function createStub(members: object = {}): object {
  return new Proxy(
    { then: undefined, getConstants: () => ({}), ...members },
    { get: (target, name) => (name in target ? Reflect.get(target, name) : doNothing) },
  );
}

function createStorageModule({ storage }: Device): object {
  type Callback = (error: null, result?: unknown) => void;
  return {
    getAllKeys: (done: Callback) => done(null, [...storage.keys()]),
    multiGet: (keys: string[], done: Callback) =>
      done(
        null,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet(items: [string, string][], done: Callback) {
      items.forEach(([key, value]) => storage.set(key, value));
      done(null);
    },
    multiRemove(keys: string[], done: Callback) {
      keys.forEach((key) => storage.delete(key));
      done(null);
    },
  };
}

function createTurboModules(device: Device): Record<string, object> {
  const withConstants = (constants: object) => ({ getConstants: () => constants });
  return {
    AppState: withConstants({ initialAppState: 'active' }),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: { reportException: device.reportError },
    IntentAndroid: { getInitialURL: async () => null },
    Networking: {
      sendRequest: (_method: string, url: string, id: number) => device.sendRequest(url, id),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    PlatformConstants: withConstants({ Version: 36, reactNativeVersion: { major: 0, minor: 86 } }),
    RNCAsyncStorage: createStorageModule(device),
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {
        insets: { top: 24, right: 0, bottom: 24, left: 0 },
        frame: { x: 0, y: 0, ...WINDOW },
      },
    }),
  };
}

/** AsyncStorage prefers these to its own module, where they exist. */
const ABSENT_MODULES = ['PlatformLocalStorage', 'RNC_AsyncSQLiteDBStorage'];

function createExpoGlobal({ locale }: Device): object {
  const [languageCode, regionCode] = locale.split('-');
  const modules: Record<string, object> = {
    ExpoGo: null!,
    ExpoUpdates: null!,
    ExponentConstants: { manifest: '{}' },
    ExpoFontLoader: { getLoadedFonts: () => ['Ionicons'] },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: locale, languageCode, regionCode }],
      getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
    },
  };
  return createStub({
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: new Proxy(modules, {
      get: (_target, name: string) => (modules[name] === null ? null : createStub(modules[name])),
    }),
  });
}

export function createNativeGlobals(device: Device, uiManager: object): object {
  const turboModules = createTurboModules(device);
  return {
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: () => {},
    HermesInternal: createStub({ hasPromise: () => true }),
    __turboModuleProxy: (name: string) =>
      ABSENT_MODULES.includes(name) ? null : createStub(turboModules[name]),
    nativeModuleProxy: {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: createStub(uiManager),
    expo: createExpoGlobal(device),
  };
}
