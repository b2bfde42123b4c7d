import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { palette } from '../components/theme/palette';
import { deferScreen } from '../deferred/deferComponent';
import { LINKING_OPTIONS } from './linking';
import { renderRouteLayout } from './renderRouteLayout';
import type { StackRoutes } from './routes';
import { TabBarNavigator } from './TabBarNavigator';

const RootStack = createNativeStackNavigator<StackRoutes>();

const STACK_SCREENS = [
  { name: 'Prices', component: deferScreen((bundle) => bundle.PricesScreen) },
  { name: 'Fuel', component: deferScreen((bundle) => bundle.FuelScreen) },
  { name: 'Reserves', component: deferScreen((bundle) => bundle.ReservesScreen) },
  { name: 'CountryDetail', component: deferScreen((bundle) => bundle.CountryDetailScreen) },
  { name: 'Compare', component: deferScreen((bundle) => bundle.CompareScreen) },
  { name: 'Settings', component: deferScreen((bundle) => bundle.SettingsScreen) },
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
        {STACK_SCREENS.map(({ name, component }) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={component}
            layout={renderRouteLayout}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
