import { processColor } from 'react-native';
import { BACKDROP_SCRIMS } from '../../../src/components/ui/ArtworkBackdrop';
import { applyOpacity, palettes } from '../../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const PAGE_TEXT_COLORS = ['textPrimary', 'textSecondary', 'accentStrong', 'keep', 'sortOut'];

const TEXT_COLORS_BY_FILL = {
  background: PAGE_TEXT_COLORS,
  surface: PAGE_TEXT_COLORS,
  panel: ['textPrimary', 'textSecondary', 'accentStrong'],
  accentSoft: ['textPrimary', 'textSecondary', 'onAccentSoft'],
  keepSoft: ['textPrimary', 'keep'],
  sortOutSoft: ['textPrimary', 'error'],
  accentStrong: ['onAccent'],
  keep: ['onAccent'],
  sortOut: ['onAccent'],
  inverseSurface: ['onInverse', 'accentOnInverse'],
};

const TEXT_PAIRS = Object.entries(TEXT_COLORS_BY_FILL).flatMap(([fill, textColors]) =>
  textColors.map(textColor => [textColor, fill]),
);

/** Composites `layers`, bottom first, into RGB channels in 0..1. */
function compositeLayers(layers) {
  return layers.reduce(
    (channels, color) => {
      const hexBytes = processColor(color).toString(16).padStart(8, '0').match(/../g);
      const [alpha, ...rgb] = hexBytes.map(hexByte => parseInt(hexByte, 16) / 255);
      return rgb.map((channel, index) => channel * alpha + channels[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color, fillLayers) {
  const luminances = [getLuminance([...fillLayers, color]), getLuminance(fillLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('measures the WCAG reference contrast of #767676 on white', () => {
  expect(getContrast('#767676', ['#ffffff'])).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(palettes))('%s palette', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text reaches 4.5:1 on %s', (textColor, fill) => {
    const contrasts = [colors.background, colors.surface].map(baseColor =>
      getContrast(colors[textColor], [baseColor, colors[fill]]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['accent', 'borderStrong'])('%s graphics reach 3:1 on background', graphicColor => {
    const contrast = getContrast(colors[graphicColor], [colors.background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test('onArtwork text reaches 4.5:1 on the card backdrop of white artwork', () => {
    const { color, stops } = BACKDROP_SCRIMS.card;
    const minOpacity = Math.min(...stops.map(([, opacity]) => opacity));

    const contrast = getContrast(colors.onArtwork, [
      '#ffffff',
      applyOpacity(colors[color], minOpacity),
    ]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
