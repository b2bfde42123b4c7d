import { useNavigation } from '@react-navigation/native';
import { useUserCountry } from '../Preferences/useUserCountry';
import { useIsTabScreen } from './useIsTabScreen';

type TopicScreen = 'Power' | 'Gas' | 'Prices' | 'Fuel';

/** Returns a function that opens a topic's screen for a country. Only a tab leads to a tab. */
export function useOpenScreen(): (screen: TopicScreen, countryCode: string) => void {
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const ownCode = useUserCountry().country.code;

  return (screen, countryCode) => {
    // Without a country the screen keeps following the user's own; see `useBrowsedArea`.
    const params = { country: countryCode === ownCode ? undefined : countryCode };
    if (isTabScreen && (screen === 'Power' || screen === 'Gas')) {
      navigation.navigate('Tabs', { screen, params });
    } else {
      navigation.navigate(screen, params);
    }
  };
}
