import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/atoms/Common/AppText';
import { Icon } from '../components/atoms/Common/Icon';
import { TAB_BAR_HEIGHT } from '../components/theme/metrics';
import { palette } from '../components/theme/palette';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { FlowsScreen } from '../screens/Flows/FlowsScreen';
import { GasScreen } from '../screens/Gas/GasScreen';
import { OverviewScreen } from '../screens/Overview/OverviewScreen';
import { PowerScreen } from '../screens/Power/PowerScreen';
import { renderRouteLayout } from './renderRouteLayout';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Dashboard', icon: 'speedometer', getComponent: () => DashboardScreen },
  { name: 'Power', icon: 'flash', getComponent: () => PowerScreen },
  { name: 'Gas', icon: 'flame', getComponent: () => GasScreen },
  {
    name: 'Flows',
    icon: 'swap-horizontal',
    getComponent: () => FlowsScreen,
  },
  { name: 'Overview', icon: 'podium', getComponent: () => OverviewScreen },
] as const;

export function TabBarNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={renderRouteLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.textStrong,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, icon, getComponent }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
            tabBarLabel: ({ focused, color }) => (
              <AppText
                variant={focused ? 'labelStrong' : 'label'}
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.label}
              >
                {name}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 4, borderTopWidth: 0, backgroundColor: palette.band },
  label: { fontSize: 11, maxWidth: 80, marginHorizontal: -5 },
});
