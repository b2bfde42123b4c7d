import type { AndroidConfig } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

export interface PermissionRequest {
  permission: string;
  /** The package or file that asks for it. */
  origin: string;
}

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** Gradle downloads these libraries, so their manifests are not in node_modules. */
const MAVEN_PERMISSIONS = {
  'androidx.work:work-runtime': [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ],
  'com.google.android.gms:play-services-maps': ['ACCESS_NETWORK_STATE', 'INTERNET'],
};

function listPermissionAttributes({ manifest }: AndroidManifest) {
  return Object.entries(manifest)
    .filter(([tagName]) => tagName.startsWith('uses-permission'))
    .flatMap(([, elements]) => elements as AndroidConfig.Manifest.ManifestUsesPermission[])
    .map((element) => element.$);
}

export function listManifestPermissions(manifest: AndroidManifest): string[] {
  return listPermissionAttributes(manifest)
    .filter((attributes) => attributes['tools:node'] !== 'remove')
    .map((attributes) => attributes['android:name']);
}

export function listMavenPermissions(buildScript: string): string[] {
  return Object.entries(MAVEN_PERMISSIONS)
    .filter(([artifact]) => buildScript.includes(artifact))
    .flatMap(([, names]) => names.map((name) => `android.permission.${name}`));
}

/** What the merged manifest would request beyond the network. */
export function findExcessAndroidRequests(
  appManifest: AndroidManifest,
  libraryRequests: PermissionRequest[],
): PermissionRequest[] {
  const blockedPermissions = listPermissionAttributes(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const appRequests = listManifestPermissions(appManifest).map((permission) => ({
    permission,
    origin: 'AndroidManifest.xml',
  }));
  return [...appRequests, ...libraryRequests].filter(
    ({ permission }) =>
      !NETWORK_PERMISSIONS.includes(permission) && !blockedPermissions.includes(permission),
  );
}

/** iOS grants the network without a declaration, so each of these is excess. */
export function findExcessIosRequests(
  infoPlist: object,
  entitlements: object,
): PermissionRequest[] {
  return [
    ...Object.keys(infoPlist)
      .filter((key) => key.includes('UsageDescription') || key === 'UIBackgroundModes')
      .map((permission) => ({ permission, origin: 'Info.plist' })),
    ...Object.keys(entitlements).map((permission) => ({ permission, origin: 'entitlements' })),
  ];
}
