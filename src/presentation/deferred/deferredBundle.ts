// Everything that the first number on the Dashboard does not need: charts, maps, sheets, gestures
// and the other screens. It is one bundle because Expo moves whatever two lazy bundles share back
// into the start-up script.
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { MixPie } from '../components/molecules/Generation/MixPie';
export { UserCountrySheet } from '../components/organisms/Sheet/UserCountrySheet';
export { ExplainSheet } from '../components/organisms/Sheet/ExplainSheet';
export { ExportSheet } from '../components/organisms/Sheet/ExportSheet';
export { ZonePickerSheet } from '../components/organisms/Sheet/ZonePickerSheet';
export { CompareScreen } from '../screens/Compare/CompareScreen';
export { CountryDetailScreen } from '../screens/CountryDetail/CountryDetailScreen';
export { FlowsScreen } from '../screens/Flows/FlowsScreen';
export { FuelScreen } from '../screens/Fuel/FuelScreen';
export { GasScreen } from '../screens/Gas/GasScreen';
export { OverviewScreen } from '../screens/Overview/OverviewScreen';
export { PowerScreen } from '../screens/Power/PowerScreen';
export { PricesScreen } from '../screens/Prices/PricesScreen';
export { ReservesScreen } from '../screens/Reserves/ReservesScreen';
export { SettingsScreen } from '../screens/Settings/SettingsScreen';
