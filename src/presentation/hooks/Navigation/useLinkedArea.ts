import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { AreaParams } from '../../navigation/routes';
import { useUserCountry } from '../Preferences/useUserCountry';
import { useIsTabScreen } from './useIsTabScreen';

type AreaRoutes = Record<string, AreaParams>;

/** The route's `country` parameter, which a link can set, and its setter. */
export function useLinkedArea(): [string | null, (code: string | null) => void] {
  const { params } = useRoute<RouteProp<AreaRoutes>>();
  const navigation = useNavigation<NavigationProp<AreaRoutes>>();
  const isTabScreen = useIsTabScreen();
  const ownCode = useUserCountry().country.code;
  const previousOwnCode = useRef(ownCode);

  // A tab stays mounted, so its parameter would otherwise hide the user's newly chosen country.
  useEffect(() => {
    if (ownCode === previousOwnCode.current) return;
    previousOwnCode.current = ownCode;
    if (isTabScreen) navigation.setParams({ country: undefined });
  }, [ownCode, isTabScreen, navigation]);

  return [params?.country ?? null, (code) => navigation.setParams({ country: code ?? undefined })];
}
