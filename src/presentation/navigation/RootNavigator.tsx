import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { palette } from '../components/theme/palette';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { CountryDetailScreen } from '../screens/CountryDetail/CountryDetailScreen';
import { FuelScreen } from '../screens/Fuel/FuelScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { PricesScreen } from '../screens/Prices/PricesScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ReservesScreen } from '../screens/Reserves/ReservesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { LINKING_OPTIONS } from './linking';
import { renderRouteLayout } from './renderRouteLayout';
import type { StackRoutes } from './routes';
import { TabBarNavigator } from './TabBarNavigator';
import { GasScreen } from '../screens/Gas/GasScreen';
import { PowerScreen } from '../screens/Power/PowerScreen';

const RootStack = createNativeStackNavigator<StackRoutes>();

/** With inline requires, a screen's modules are evaluated when `getComponent` first runs. */
const STACK_SCREENS = [
  // These two are tabs as well. A stack screen pushes them, so that Back returns to it.
  { name: 'Power', getComponent: () => PowerScreen },
  { name: 'Gas', getComponent: () => GasScreen },
  { name: 'Prices', getComponent: () => PricesScreen },
  { name: 'Fuel', getComponent: () => FuelScreen },
  { name: 'Reserves', getComponent: () => ReservesScreen },
  { name: 'CountryDetail', getComponent: () => CountryDetailScreen },
  { name: 'Compare', getComponent: () => CompareScreen },
  { name: 'Settings', getComponent: () => SettingsScreen },
  { name: 'Privacy', getComponent: () => PrivacyScreen },
  { name: 'Licences', getComponent: () => LicencesScreen },
] as const;

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.accent,
    background: palette.canvas,
    card: palette.band,
  },
};

interface Props {
  onReady(): void;
}

export function RootNavigator({ onReady }: Props): ReactElement {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={LINKING_OPTIONS}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      {/* Swipe-back starts only at the edge, so that it does not compete with charts and maps. */}
      <RootStack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <RootStack.Screen name="Tabs" component={TabBarNavigator} />
        {STACK_SCREENS.map(({ name, getComponent }) => (
          <RootStack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            layout={renderRouteLayout}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
