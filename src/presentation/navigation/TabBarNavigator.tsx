import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/atoms/Common/AppText';
import { Icon } from '../components/atoms/Common/Icon';
import { MIN_TOUCH_SIZE, TAB_BAR_HEIGHT } from '../components/theme/metrics';
import { palette } from '../components/theme/palette';
import { estimateTextWidth } from '../components/theme/textWidth';
import { fontFamilies } from '../components/theme/typography';
import { useLanguage } from '../hooks/Preferences/useLanguage';
import { translate } from '../i18n/translate';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { FlowsScreen } from '../screens/Flows/FlowsScreen';
import { GasScreen } from '../screens/Gas/GasScreen';
import { OverviewScreen } from '../screens/Overview/OverviewScreen';
import { PowerScreen } from '../screens/Power/PowerScreen';
import { renderRouteLayout } from './renderRouteLayout';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  {
    name: 'Dashboard',
    title: msg({
      message: 'Dashboard',
      context: 'tab',
      comment: 'At most 10 letters: the home screen',
    }),
    icon: 'speedometer',
    getComponent: () => DashboardScreen,
  },
  {
    name: 'Power',
    title: msg({ message: 'Power', context: 'tab', comment: 'At most 10 letters: electricity' }),
    icon: 'flash',
    getComponent: () => PowerScreen,
  },
  {
    name: 'Gas',
    title: msg({ message: 'Gas', context: 'tab', comment: 'At most 10 letters: natural gas' }),
    icon: 'flame',
    getComponent: () => GasScreen,
  },
  {
    name: 'Flows',
    title: msg({
      message: 'Flows',
      context: 'tab',
      comment: 'At most 10 letters: energy that crosses borders',
    }),
    icon: 'swap-horizontal',
    getComponent: () => FlowsScreen,
  },
  {
    name: 'Overview',
    title: msg({
      message: 'Overview',
      context: 'tab',
      comment: 'At most 10 letters: rankings of countries',
    }),
    icon: 'podium',
    getComponent: () => OverviewScreen,
  },
] as const;

const LABEL_FONT_SIZES = { regular: 11, small: 10 };
const LABEL_GAP = 6;

/** Tabs are equally wide, except that one with a long label takes room from the others. */
function getMinTabWidth(title: MessageDescriptor, fontSize: number): number {
  const style = { fontFamily: fontFamilies.bold, fontSize };
  return Math.max(MIN_TOUCH_SIZE, estimateTextWidth(translate(title), style) + LABEL_GAP);
}

function getLabelFontSize(barWidth: number): number {
  const { regular, small } = LABEL_FONT_SIZES;
  const minBarWidth = TABS.reduce((total, { title }) => total + getMinTabWidth(title, regular), 0);
  return minBarWidth <= barWidth ? regular : small;
}

export function TabBarNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  // Renders the labels again when the language changes.
  useLanguage();
  const fontSize = getLabelFontSize(useWindowDimensions().width);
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
      {TABS.map(({ name, title, icon, getComponent }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            tabBarAccessibilityLabel: translate(title),
            tabBarButtonTestID: `tab-${name}`,
            tabBarItemStyle: { minWidth: getMinTabWidth(title, fontSize) },
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
            tabBarLabel: ({ focused, color }) => (
              <AppText
                variant={focused ? 'labelStrong' : 'label'}
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.label, { fontSize }]}
              >
                {translate(title)}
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
  // The label reaches into the tab's own padding.
  label: { maxWidth: 100, marginHorizontal: -5 },
});
