import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '../src/ui/theme/typography';

const FONT_MODULES = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Registers the font files that the `expo-font` config plugin embeds in a phone build. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_MODULES).map(
    ([weight, fontModule]) =>
      new FontFace(FONT_FAMILY, `url("${Asset.fromModule(fontModule).uri}")`, { weight }),
  );
  await Promise.all(fontFaces.map(async (fontFace) => document.fonts.add(await fontFace.load())));
}
