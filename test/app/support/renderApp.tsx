import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { App } from '../../../App';
import { createServices } from '../../../src/di/createServices';
import type { Preferences } from '../../../src/domain/preferences/Preferences';
import { AsyncStoragePreferencesRepository } from '../../../src/infrastructure/repositories/AsyncStoragePreferencesRepository';
import { LANGUAGES } from '../../../src/presentation/i18n/languages';
import { NOW } from './fixtures';
import { StandInEnergyApi, type Handlers } from './StandInEnergyApi';
import type { AppServices } from '../../../src/presentation/hooks/App/useServices';

interface Options extends Partial<
  Pick<AppServices, 'SceneMap' | 'notice' | 'sharing' | 'supportEmail' | 'privacyPolicyUrl'>
> {
  cacheLimitBytes?: number;
  handlers?: Partial<Handlers>;
  isOffline?: boolean;
  /** The device's languages, the preferred one first. */
  languageCodes?: string[];
  regionCode?: string | null;
  timeZone?: string;
  now?: string;
  /** Stored on the device before the app starts. */
  preferences?: Partial<Preferences>;
}

/** Starts the whole app on stand-ins, without waiting for data. */
export async function startApp(options: Options = {}) {
  const {
    handlers,
    isOffline = false,
    languageCodes = ['en'],
    regionCode = 'DE',
    timeZone = 'Europe/Berlin',
    now = NOW,
    preferences,
    cacheLimitBytes,
    ...serviceOverrides
  } = options;
  (getLocales as jest.Mock).mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode, regionCode })),
  );
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  if (preferences) await new AsyncStoragePreferencesRepository().writePreferences(preferences);

  const api = new StandInEnergyApi(handlers);
  api.isOffline = isOffline;
  let nowMs = Date.parse(now);
  const sharing = {
    shareText: jest.fn().mockResolvedValue('shared'),
    shareCsv: jest.fn().mockResolvedValue('shared'),
    shareImage: jest.fn().mockResolvedValue('shared'),
    shareLargeImage: jest.fn().mockResolvedValue('shared'),
  };
  const calendar = { addEvent: jest.fn().mockResolvedValue('shared') };
  const services = {
    ...createServices({ api, sharing, calendar, clock: { now: () => nowMs }, cacheLimitBytes }),
    SceneMap: null,
    languages: LANGUAGES,
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await screen.findAllByTestId(/^screen-/);

  /** Sets the clock and brings the app back to the foreground. */
  async function resumeAt(instant: string) {
    nowMs = Date.parse(instant);
    await act(async () =>
      addAppStateListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
  }

  /** Moves the clock without telling the app. */
  function advanceClock(durationMs: number) {
    nowMs += durationMs;
  }

  return { api, sharing, calendar, resumeAt, advanceClock };
}

export async function waitForData() {
  await waitFor(() => expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0));
}

/** Starts the app and waits until nothing is loading. */
export async function renderApp(options?: Options) {
  const app = await startApp(options);
  await waitForData();
  return app;
}

/** Quits the app and starts it again on the same device storage. */
export async function restartApp(options?: Options) {
  screen.unmount();
  return renderApp(options);
}

/** Presses the control with this accessibility label, which includes tabs. */
export async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('screen-scroll-view').props;
  await act(async () => refreshControl.props.onRefresh());
}

export function getCard(id: string) {
  return within(screen.getByTestId(`card-${id}`));
}
