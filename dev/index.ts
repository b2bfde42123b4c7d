// The browser entry: the real app and API client, with stand-ins for what only a phone has.
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { createElement } from 'react';
import { App } from '../App';
import { createServices } from '../src/di/createServices';
import { readPublisherSettings } from '../src/entry/readPublisherSettings';
import { createAxiosEnergyApi } from '../src/infrastructure/api/createAxiosEnergyApi';
import type { AppServices } from '../src/presentation/hooks/App/useServices';
import { LANGUAGES } from '../src/presentation/i18n/languages';
import { browserSharing } from './browser/browserSharing';
import { BrowserSceneMap } from './browser/map/BrowserSceneMap';
import { DATA_NOTICE } from './dataNotice';
import { FONT_ASSETS } from './fontAssets';
import { PSEUDO_LANGUAGE } from './pseudoLanguage';
import { createFileCalendar } from '../src/infrastructure/calendar/createFileCalendar';

/** Browsers cap local storage at about 5 MB. */
const BROWSER_CACHE_LIMIT_BYTES = 4_500_000;

const services: AppServices = {
  ...createServices({
    api: createAxiosEnergyApi(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000'),
    sharing: browserSharing,
    calendar: createFileCalendar(browserSharing),
    clock: Date,
    cacheLimitBytes: BROWSER_CACHE_LIMIT_BYTES,
  }),
  ...readPublisherSettings(),
  SceneMap: BrowserSceneMap,
  languages: [...LANGUAGES, PSEUDO_LANGUAGE],
  notice: DATA_NOTICE,
};

// A browser redraws text when its font arrives, so the app starts without waiting, as on a phone.
void loadFonts(FONT_ASSETS);

registerRootComponent(() => createElement(App, { services }));
