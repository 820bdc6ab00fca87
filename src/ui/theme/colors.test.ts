import { createResultColors, DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_ON_PAGE = [
  ...['text', 'textMuted', 'primary', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((fill) => [text, fill]),
  ),
  ...['primary', 'success', 'danger', 'blue', 'green', 'orange', 'purple'].map((text) => [
    text,
    `${text}Muted`,
  ]),
  ...['text', 'textMuted', 'primary'].map((text) => [text, 'accentMuted']),
  ['success', 'surface'],
  ['text', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onAccent', 'accent'],
];
const TEXT_ON_RESULT_CARD = ['text', 'textMuted', 'primary', 'success', 'danger', 'accent'];

/** Relative luminance and contrast ratio as WCAG 2.2 defines them. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_ON_PAGE)('%s on %s meets WCAG AA', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_ON_RESULT_CARD)('%s on the result card meets WCAG AA', (text) => {
    expect(
      getContrastRatio(createResultColors(colors)[text], colors.result),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
