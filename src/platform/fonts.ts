import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fonts } from '@/theme';

/** True once text can be drawn; the system's font stands in if ours cannot load. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.bold]: Inter_600SemiBold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
