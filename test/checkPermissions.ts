// Fails if the resolved configuration of either platform asks for any permission but the network.
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../server/src/runCommand';
import {
  findExcessAndroidRequests,
  findExcessIosRequests,
  listManifestPermissions,
  listMavenPermissions,
  type PermissionRequest,
} from './support/permissions';

interface AndroidLibrary {
  name: string;
  sourceDir: string;
}

interface ReactNativeLibrary {
  name: string;
  platforms: { android: { sourceDir: string } };
}

function readCommandJson(...command: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return JSON.parse(execFileSync('npx', [...command, '--json'], { encoding: 'utf8', env }));
}

/** The Gradle projects that autolinking adds to the app. */
function listAndroidLibraries(): AndroidLibrary[] {
  const runAutolinking = (subcommand: string) =>
    readCommandJson('expo-modules-autolinking', subcommand, '--platform', 'android');
  const expoModules: { projects?: AndroidLibrary[] }[] = runAutolinking('resolve').modules;
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  return [
    { name: 'react-native', sourceDir: path.join(reactNativePath, 'ReactAndroid') },
    ...expoModules.flatMap(({ projects = [] }) => projects),
    ...Object.values<ReactNativeLibrary>(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDir: platforms.android.sourceDir,
    })),
  ];
}

function listExistingPaths(directory: string, fileNames: string[]): string[] {
  return fileNames.map((fileName) => path.join(directory, fileName)).filter(existsSync);
}

async function readLibraryRequests({
  name,
  sourceDir,
}: AndroidLibrary): Promise<PermissionRequest[]> {
  const manifestPaths = listExistingPaths(sourceDir, [
    'src/main/AndroidManifest.xml',
    'src/release/AndroidManifest.xml',
  ]);
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const buildScripts = listExistingPaths(sourceDir, ['build.gradle', 'build.gradle.kts']).map(
    (scriptPath) => readFileSync(scriptPath, 'utf8'),
  );
  return [
    ...manifests.flatMap(listManifestPermissions),
    ...buildScripts.flatMap(listMavenPermissions),
  ].map((permission) => ({ permission, origin: name }));
}

void runCommand(async () => {
  const config = readCommandJson('expo', 'config', '--type', 'introspect');
  const { android, ios } = config._internal.modResults;
  const libraries = listAndroidLibraries();
  const libraryRequests = (await Promise.all(libraries.map(readLibraryRequests))).flat();

  const excessRequests = [
    ...findExcessAndroidRequests(android.manifest, libraryRequests),
    ...findExcessIosRequests(ios.infoPlist, ios.entitlements),
  ];
  if (excessRequests.length > 0) {
    const descriptions = excessRequests.map(
      ({ permission, origin }) => `${permission} (${origin})`,
    );
    throw new Error(`The app asks for more than the network: ${descriptions.join(', ')}`);
  }
  console.log(`Both platforms and ${libraries.length} Android libraries ask only for the network.`);
});
