import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LINKING_OPTIONS } from '../../../src/presentation/navigation/linking';
import { buildImportDays, buildImportRows, buildLngDay } from './gasSupplyFixtures';
import { createHistoryHandlers } from './historyFixtures';
import { buildFrenchGermanFlows, buildStorageSite } from './mapFixtures';
import { getOverview } from './overviewFixtures';
import { getWindyEveningForecast } from './plannerFixtures';
import { renderApp, waitForData } from './renderApp';
import { buildFills, FIVE_WINTERS } from './seriesFixtures';

/** Data for every card. */
const HANDLERS = {
  ...createHistoryHandlers(),
  getForecast: getWindyEveningForecast,
  getGas: ({ area, from }) => buildFills(FIVE_WINTERS, area).slice(from ? 0 : -1),
  getGasImports: ({ step, to }) =>
    step === 'month'
      ? buildImportRows('2026-12-01', { lng: 4000, norway: 3000 }, { days: 31 })
      : buildImportDays({ lng: 4000, norway: 3000 }, to),
  getLng: ({ area }) => [buildLngDay(area)],
  getFlows: () => buildFrenchGermanFlows(),
  getFacilities: () => [buildStorageSite()],
  getOverview: ({ country }) =>
    getOverview().rows.filter((row) => country?.includes(row.country) ?? true),
};

function listLinkPaths(screens): string[] {
  return Object.values<any>(screens).flatMap((route) =>
    route.screens ? listLinkPaths(route.screens) : (route.path ?? route).split('/')[0],
  );
}

export async function receiveLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
  await screen.findAllByTestId(/^screen-/);
  await waitForData();
}

/** Opens each screen that has a link, in one app, and joins what `inspectScreen` finds there. */
export async function inspectEveryScreen(
  inspectScreen: (app: Awaited<ReturnType<typeof renderApp>>) => Promise<string[]>,
) {
  const app = await renderApp({ handlers: HANDLERS, preferences: { pinned: ['FR', 'PL'] } });
  const findings: string[] = [];
  for (const path of listLinkPaths(LINKING_OPTIONS.config!.screens)) {
    await receiveLink(`wattvane://${path}`);
    findings.push(...(await inspectScreen(app)).map((finding) => `/${path}: ${finding}`));
  }
  return findings;
}
