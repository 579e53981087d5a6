import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { useFonts } from 'expo-font';

import { ICON_FONT } from './Icon';
import { FONTS } from './tokens';

/** Loads the bundled fonts. Returns true once loading has ended, also if it failed. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Sora_400Regular,
    [FONTS.semibold]: Sora_600SemiBold,
    [FONTS.bold]: Sora_700Bold,
    ...ICON_FONT,
  });
  return isLoaded || error !== null;
}
