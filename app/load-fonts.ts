import Feather from '@expo/vector-icons/Feather';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import { serif } from '@/constants/theme';

const FONTS = {
  [serif.medium]: { uri: Fraunces_500Medium, display: FontDisplay.SWAP },
  [serif.bold]: { uri: Fraunces_700Bold, display: FontDisplay.SWAP },
  ...Feather.font,
};
const WEB_WAIT_MS = 1000;

/** Resolves once text can be drawn. On a weak signal, a browser starts in a typeface of its own. */
export function loadFonts(): Promise<unknown> {
  const loading = loadAsync(FONTS);
  if (Platform.OS !== 'web') return loading;
  return Promise.race([loading, new Promise((resolve) => setTimeout(resolve, WEB_WAIT_MS))]);
}
