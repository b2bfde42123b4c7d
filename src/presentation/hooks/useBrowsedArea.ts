import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { AreaParams } from '../navigation/routes';
import { useUserCountry } from './useUserCountry';

type AreaRoutes = Record<string, AreaParams>;

/**
 * The code of the area that this screen shows, and its setter. It lives in the route's `country`
 * parameter, so browsing never changes the user's own country. Without the parameter, the screen
 * follows the user's country.
 */
export function useBrowsedArea(): [string, (code: string) => void] {
  const { params } = useRoute<RouteProp<AreaRoutes>>();
  const navigation = useNavigation<NavigationProp<AreaRoutes>>();
  const ownCode = useUserCountry().country.code;
  return [
    params?.country ?? ownCode,
    (code) => navigation.setParams({ country: code === ownCode ? undefined : code }),
  ];
}
