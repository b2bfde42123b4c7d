import createAppConfig from '../../../app.config';
import { expo } from '../../../app.json';
import { version } from '../../../package.json';

function resolveConfig(settings: Record<string, string>) {
  Object.assign(process.env, settings);
  return createAppConfig({ config: expo } as never);
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
  delete process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
});

test('app.json has the version of package.json', () => {
  expect(expo.version).toBe(version);
});

test('both platforms have the same build number', () => {
  expect(expo.ios.buildNumber).toBe(String(expo.android.versionCode));
});

test.each([
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'https://example.org/help'],
  ['EXPO_PUBLIC_PRIVACY_POLICY_URL', 'example.org/privacy'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => resolveConfig({ [name]: value })).toThrow(name);
});

test.each([
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'help@example.org'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', ' '],
  ['EXPO_PUBLIC_PRIVACY_POLICY_URL', 'https://example.org/privacy'],
])('%s="%s" is accepted', (name, value) => {
  expect(() => resolveConfig({ [name]: value })).not.toThrow();
});
