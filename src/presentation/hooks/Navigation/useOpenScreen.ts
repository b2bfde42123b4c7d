import { useNavigation } from '@react-navigation/native';
import { useUserCountry } from '../Preferences/useUserCountry';

type TopicScreen = 'Power' | 'Gas' | 'Prices' | 'Fuel';

/** Returns a function that opens a topic's screen for a country. */
export function useOpenScreen(): (screen: TopicScreen, countryCode: string) => void {
  const navigation = useNavigation();
  const ownCode = useUserCountry().country.code;

  return (screen, countryCode) => {
    // Without a country the screen keeps following the user's own; see `useBrowsedArea`.
    const params = { country: countryCode === ownCode ? undefined : countryCode };
    if (screen === 'Prices' || screen === 'Fuel') {
      navigation.navigate(screen, params);
    } else {
      navigation.navigate('Tabs', { screen, params }, { pop: true });
    }
  };
}
