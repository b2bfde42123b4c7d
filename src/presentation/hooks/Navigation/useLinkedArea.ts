import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { AreaParams } from '../../navigation/routes';

type AreaRoutes = Record<string, AreaParams>;

/** The route's `country` parameter, which a link can set, and its setter. */
export function useLinkedArea(): [string | null, (code: string | null) => void] {
  const { params } = useRoute<RouteProp<AreaRoutes>>();
  const navigation = useNavigation<NavigationProp<AreaRoutes>>();
  return [params?.country ?? null, (code) => navigation.setParams({ country: code ?? undefined })];
}
