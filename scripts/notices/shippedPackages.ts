import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export interface InstalledPackage {
  directory: string;
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/**
 * Libraries list these as dependencies, but they run only in Node or in development. If one
 * does reach a bundle, test/checkPhoneBundles.ts fails.
 */
const UNSHIPPED_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@types\//,
  /^@expo\/(config|config-plugins|config-types|env|fingerprint|image-utils|metro|metro-config|plist|local-build-cache-provider)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^babel-/,
  /^(expo-build-properties|expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(chalk|commander|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
  // The Node adapter of axios.
  /^(follow-redirects|form-data|https-proxy-agent)$/,
];

/** A build tool that adds its own module loader to the bundle, but none of its dependencies. */
const BUNDLER_PACKAGE = '@expo/cli';

function readPackage(directory: string): InstalledPackage {
  return { ...JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')), directory };
}

/** `require.resolve` would fail for a package that does not export its package.json. */
function findDependencyDirectory(dependent: InstalledPackage, name: string): string {
  const directory = createRequire(path.join(dependent.directory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find((candidate) => existsSync(candidate));
  if (!directory) throw new Error(`${name}, a dependency of ${dependent.name}, is not installed`);
  return directory;
}

function listRuntimeDependencyNames({ name, dependencies = {} }: InstalledPackage): string[] {
  if (name === BUNDLER_PACKAGE) return [];
  return Object.keys(dependencies).filter(
    (dependencyName) => !UNSHIPPED_PATTERNS.some((pattern) => pattern.test(dependencyName)),
  );
}

/** The app's direct and transitive dependencies, without build tools. */
export function listShippedPackages(projectDirectory: string): InstalledPackage[] {
  const packagesByDirectory = new Map<string, InstalledPackage>();

  function addDependencies(dependent: InstalledPackage): void {
    for (const name of listRuntimeDependencyNames(dependent)) {
      const directory = findDependencyDirectory(dependent, name);
      if (packagesByDirectory.has(directory)) continue;
      const dependency = readPackage(directory);
      packagesByDirectory.set(directory, dependency);
      addDependencies(dependency);
    }
  }

  addDependencies(readPackage(projectDirectory));
  return [...packagesByDirectory.values()];
}
