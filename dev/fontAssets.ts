import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fontFamilies } from '../src/presentation/components/theme/typography';

/** The fonts that a native build embeds. The browser and Expo Go load them at run time. */
export const FONT_ASSETS = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.icons]: Ionicons.font.ionicons,
};
