import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getOverview } from './overviewFixtures';
import { pressControl, renderApp, waitForData } from './renderApp';

const OPENING_CONTROLS = {
  Power: 'Power',
  Gas: 'Gas',
  Prices: 'Open Electricity price',
  Fuel: 'Open Fuel',
};

/** Starts the app, opens a screen from the Dashboard and waits for its data. */
export async function renderScreen(
  name: keyof typeof OPENING_CONTROLS,
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp(options);
  await pressAndWait(OPENING_CONTROLS[name]);
  await screen.findByTestId(`screen-${name}`);
  await waitForData();
  return app;
}

/** A cold start from a link. */
export async function launchWithLink(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  return renderApp({ handlers: { getOverview } });
}

export async function pressAndWait(label: string | RegExp) {
  await pressControl(label);
  await waitForData();
}

/** Exports a card as CSV, and returns the file's lines. */
export async function exportCsvLines(
  cardTitle: string,
  sharing: { shareCsv: jest.Mock },
): Promise<string[]> {
  await pressControl(`Share ${cardTitle}`);
  await pressControl('Share CSV');
  return sharing.shareCsv.mock.lastCall[1].trim().split('\r\n');
}
