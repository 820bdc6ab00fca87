import sharp from 'sharp';

export const IMAGE_SIZE = { width: 600, height: 400 };
const LINE_SPACING_PX = 60;

/** A font from npm, so that the image does not depend on system fonts. */
const FONT = {
  font: 'Inter 32',
  fontfile: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
};

/** Returns a PNG file of `lines`, which are Pango markup. */
export function renderTextImage(lines: string[]): Promise<Buffer> {
  const layers = lines.map((text, index) => ({
    input: { text: { text, ...FONT, rgba: true } },
    left: LINE_SPACING_PX,
    top: (index + 1) * LINE_SPACING_PX,
  }));
  return sharp({ create: { ...IMAGE_SIZE, channels: 3, background: 'white' } })
    .composite(layers)
    .png()
    .toBuffer();
}
