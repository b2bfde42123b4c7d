import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import notices from '../../../src/presentation/legal/notices.json';
import { pressControl, renderApp } from '../support/renderApp';

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await pressControl('Settings');
  await screen.findByText('About Wattvane');
}

test('the privacy policy can be read offline', async () => {
  await renderSettings({ isOffline: true });
  await pressControl(/^Privacy policy/);
  expect(await screen.findByText(/holds IP addresses only in memory/)).toBeOnTheScreen();
});

test('a build without publisher settings shows neither contact nor policy address', async () => {
  await renderSettings();
  expect(screen.queryByText('Contact support')).toBeNull();
  await pressControl(/^Privacy policy/);
  await screen.findByText('Your rights');
  expect(screen.queryByText('Read this policy online')).toBeNull();
});

test('the support row starts an email', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderSettings({ supportEmail: 'help@example.org' });
  await pressControl(/^Contact support/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:help@example.org');
});

test('the policy links its public address', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderSettings({ privacyPolicyUrl: 'https://example.org/privacy' });
  await pressControl(/^Privacy policy/);
  await pressControl('Read this policy online');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.org/privacy');
});

test("a package's row opens its licence", async () => {
  await renderSettings();
  await pressControl('Open-source licences');
  await pressControl(/^@expo-google-fonts\/inter/);
  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});

test('the list of licences mounts only its first rows', async () => {
  await renderSettings();
  await pressControl('Open-source licences');
  await screen.findByText(notices[0]!.name);
  expect(screen.queryByText(notices.at(-1)!.name)).toBeNull();
});
