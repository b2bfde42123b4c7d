import packageJson from '../../../../package.json';

// Expo's own choices have native faults: stale map lines, and a sheet that blocks all touches.
describe.each([
  ['react-native-maps', '1.29.11'],
  ['react-native-reanimated', '4.5.5'],
] as const)('%s', (name, minVersion) => {
  test(`is at least ${minVersion}`, () => {
    const version = packageJson.dependencies[name];

    expect(version.localeCompare(minVersion, 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  });

  test('is not downgraded by expo install', () => {
    expect(packageJson.expo.install.exclude).toContain(name);
  });
});
