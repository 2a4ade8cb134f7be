import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';

// Loaded with the rest, or the first screen would draw without its icons and then draw again.
const Ionicons = require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

/** Never rejects: the system's font is better than no app. */
export function loadFonts(): Promise<void> {
  return loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Ionicons }).catch(() => undefined);
}
