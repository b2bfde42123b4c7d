import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressAndWait, renderScreen } from '../support/openScreen';
import { pressControl, pullToRefresh, renderApp } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';
import { getCheapNightPrices } from '../support/plannerFixtures';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function listAnnouncements(pattern = /./) {
  return announce.mock.calls
    .flatMap(([text]) => text.split('\n'))
    .filter((text) => pattern.test(text));
}

beforeEach(() => announce.mockClear());

test('the offline banner is announced by the screen in front alone', async () => {
  const { api } = await renderScreen('Gas');
  api.isOffline = true;

  await pullToRefresh();

  await screen.findByText(/^Offline/);
  expect(listAnnouncements(/^Offline/)).toHaveLength(1);
});

test('a failure that two cards show is announced once', async () => {
  await renderApp({ handlers: { getGeneration: failRequest } });

  expect(listAnnouncements()).toEqual(['Source unavailable']);
});

test("a map screen's failure is announced", async () => {
  await renderApp({ handlers: { getFlows: failRequest } });

  await pressAndWait('Flows');

  expect(listAnnouncements(/Source unavailable/)).toHaveLength(1);
});

test('a failed share is announced', async () => {
  const { sharing } = await renderApp();
  sharing.shareText.mockRejectedValue(new Error('No activity'));
  await pressControl(/^Explain Electricity price/);

  await pressControl('Share sentence');

  expect(listAnnouncements()).toEqual(['Sharing failed. Please try again.']);
});

test("the pin picker's count is announced when it changes", async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Pin countries');

  await pressControl('Spain');

  expect(listAnnouncements()).toEqual([expect.stringMatching(/^1 of 10/)]);
});

test("another appliance's plan is announced", async () => {
  await renderScreen('Prices', { handlers: { getPrices: getCheapNightPrices } });

  await pressControl('Laundry');

  expect(listAnnouncements(/^Tonight/)).toEqual(['Tonight 02:00–04:00']);
});
