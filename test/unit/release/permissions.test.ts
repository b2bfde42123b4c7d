import {
  findExcessAndroidRequests,
  findExcessIosRequests,
  listMavenPermissions,
} from '../../support/permissions';

const CAMERA = 'android.permission.CAMERA';
const LIBRARY_REQUEST = { permission: CAMERA, origin: 'a-library' };

function createManifest(attributes: object, tagName = 'uses-permission') {
  return { manifest: { [tagName]: [{ $: attributes }] } } as never;
}

const NETWORK_MANIFEST = createManifest({ 'android:name': 'android.permission.INTERNET' });

test('the network is allowed on Android', () => {
  expect(findExcessAndroidRequests(NETWORK_MANIFEST, [])).toEqual([]);
});

test.each(['uses-permission', 'uses-permission-sdk-23'])(
  'a %s of the app is reported',
  (tagName) => {
    const manifest = createManifest({ 'android:name': CAMERA }, tagName);
    expect(findExcessAndroidRequests(manifest, [])).toEqual([
      { permission: CAMERA, origin: 'AndroidManifest.xml' },
    ]);
  },
);

test("a library's permission is reported", () => {
  expect(findExcessAndroidRequests(NETWORK_MANIFEST, [LIBRARY_REQUEST])).toEqual([LIBRARY_REQUEST]);
});

test("a library's permission that the app blocks is not reported", () => {
  const manifest = createManifest({ 'android:name': CAMERA, 'tools:node': 'remove' });
  expect(findExcessAndroidRequests(manifest, [LIBRARY_REQUEST])).toEqual([]);
});

test('a Maven dependency brings its own permissions', () => {
  expect(listMavenPermissions('implementation "androidx.work:work-runtime:2.9.1"')).toContain(
    'android.permission.WAKE_LOCK',
  );
});

test('usage descriptions and entitlements are reported on iOS', () => {
  const infoPlist = { CFBundleVersion: '2', NSCalendarsUsageDescription: 'To add events' };
  expect(findExcessIosRequests(infoPlist, { 'aps-environment': 'production' })).toEqual([
    { permission: 'NSCalendarsUsageDescription', origin: 'Info.plist' },
    { permission: 'aps-environment', origin: 'entitlements' },
  ]);
});
