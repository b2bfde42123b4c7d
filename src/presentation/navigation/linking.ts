import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { EU_AREA } from '../../domain/places/areas';
import { COUNTRIES } from '../../domain/places/countries';
import type { StackRoutes } from './routes';

interface AreaPath {
  path: string;
  parse: { country(code: string): string };
}

const COUNTRY_CODES = COUNTRIES.map((country) => country.code);
const COUNTRY_AND_EU_CODES = [...COUNTRY_CODES, EU_AREA];

/** Matches `segment`, optionally followed by one of `areaCodes`. */
function createAreaPath(segment: string, areaCodes = COUNTRY_CODES): AreaPath {
  return {
    path: `${segment}/:country(${areaCodes.join('|').toLowerCase()})?`,
    parse: { country: (code) => code.toUpperCase() },
  };
}

/** Lower-cases the path and drops its query, which would otherwise set unchecked parameters. */
function normalizePath(path: string): string {
  return (
    path
      .toLowerCase()
      .replace(/[?#].*/, '')
      // The Dashboard shows only the user's country, so a named one opens in Country Detail.
      .replace(/^\/?dashboard\/(?=.)/, '/country/')
  );
}

/** Opens links such as `wattvane://gas/FR`. A link that matches nothing opens the Dashboard. */
export const LINKING_OPTIONS: LinkingOptions<StackRoutes> = {
  prefixes: ['wattvane://'],
  // The default drops the link if the native side takes over 150 ms, as it can on a cold start.
  getInitialURL: () => Linking.getInitialURL().catch(() => null),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Power: createAreaPath('power'),
          Gas: createAreaPath('gas', COUNTRY_AND_EU_CODES),
          Flows: createAreaPath('flows'),
          Overview: createAreaPath('overview'),
        },
      },
      Prices: createAreaPath('prices'),
      Fuel: createAreaPath('fuel', COUNTRY_AND_EU_CODES),
      Reserves: createAreaPath('reserves'),
      CountryDetail: createAreaPath('country'),
      Compare: createAreaPath('compare'),
      Settings: 'settings',
      Privacy: 'privacy',
      Licences: 'licences',
    },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(normalizePath(path), config) ?? getStateFromPath('', config),
};
