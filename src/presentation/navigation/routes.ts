import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReserveLayer } from '../../domain/reserves/Reserve';

/** `country` is a supported country's code, or `EU` on Gas and Fuel. */
export type AreaParams = { country?: string } | undefined;

export type TabRoutes = {
  Dashboard: undefined;
  Power: AreaParams;
  Gas: AreaParams;
  Flows: AreaParams;
  Overview: AreaParams;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Power: AreaParams;
  Gas: AreaParams;
  Prices: AreaParams;
  Fuel: AreaParams;
  Reserves: { country?: string; layer?: ReserveLayer } | undefined;
  CountryDetail: AreaParams;
  Compare: AreaParams;
  Settings: undefined;
  Privacy: undefined;
  Licences: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type `useNavigation`
    interface RootParamList extends StackRoutes {}
  }
}
