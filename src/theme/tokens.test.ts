import { PALETTES } from './tokens';

const TEXT_ON_BACKGROUND = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background =>
    ['textPrimary', 'textSecondary', 'accent', 'danger'].map(text => [text, background]),
  ),
  ['accent', 'surfaceRaised'],
  ['accent', 'accentContainer'],
  ['accent', 'warningContainer'],
  ['warning', 'warningContainer'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const [darker, lighter] = hexColors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, colors) => {
  it.each(TEXT_ON_BACKGROUND)('gives %s on %s a contrast of 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
