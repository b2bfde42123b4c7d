import { screen, within } from '@testing-library/react-native';
import { getOverview } from './overviewFixtures';
import { pressControl, renderApp, waitForData } from './renderApp';

export async function openOverview() {
  await pressControl('Overview');
  await screen.findByTestId('screen-Overview');
  await waitForData();
}

export async function renderOverview(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ ...options, handlers: { getOverview, ...options.handlers } });
  await openOverview();
  return app;
}

export function listRowCodes() {
  return screen.getAllByTestId(/^ranking-row-/).map((row) => row.props.testID.slice(-2));
}

export function getRow(code: string) {
  return within(screen.getByTestId(`ranking-row-${code}`));
}
