import { darkColors, getTint, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'info', 'warning', 'danger', 'textMuted', 'text'];
const SURFACES = ['background', 'surface', 'surfaceRaised'];

/** Returns red, green, blue and alpha, each from 0 to 1. */
function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

function blendLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(layers) {
  const [red, green, blue] = blendLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, backgroundLayers) {
  const luminances = [getLuminance([foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_, colors) => {
  describe.each(TONES)('%s text', (tone) => {
    test.each(SURFACES)('is readable on %s', (surface) => {
      const ratio = getContrastRatio(colors[tone], [colors[surface]]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test.each(['background', 'surface'])('is readable on its tint over %s', (surface) => {
      const ratio = getContrastRatio(colors[tone], [colors[surface], getTint(tone)]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test('is readable at the top of the screen gradient', () => {
      const ratio = getContrastRatio(colors[tone], [colors.background, getTint('primary')]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });

  test.each(['primary', 'danger'])('a label is readable on a %s button', (fill) => {
    const ratio = getContrastRatio(colors.onPrimary, [colors[fill]]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
