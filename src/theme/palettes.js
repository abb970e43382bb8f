/** Converts `#rrggbb` to an `rgba()` colour with the given opacity. */
export function applyOpacity(hexColor, opacity) {
  const channels = hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}

function createPalette(baseColors) {
  const { textPrimary, accent, keep, sortOut, surface } = baseColors;
  return {
    ...baseColors,
    textSecondary: applyOpacity(textPrimary, 0.7),
    border: applyOpacity(textPrimary, 0.1),
    outline: applyOpacity(textPrimary, 0.16),
    borderStrong: applyOpacity(textPrimary, 0.55),
    accentSoft: applyOpacity(accent, 0.16),
    keepSoft: applyOpacity(keep, 0.1),
    sortOutSoft: applyOpacity(sortOut, 0.08),
    bookmark: baseColors.accentStrong,
    error: sortOut,
    onAccent: surface,
    inverseSurface: textPrimary,
    onInverse: surface,
    onArtwork: '#f8f1e6',
    artworkScrim: '#17120e',
  };
}

const LIGHT_BASE_COLORS = {
  keep: '#2c6444',
  sortOut: '#a03324',
  panelRim: 'rgba(255, 255, 255, 0.7)',
  scrim: 'rgba(26, 20, 16, 0.5)',
  shadow: 'rgba(58, 38, 22, 0.14)',
};

// `onAccentSoft` exists because `accentStrong` falls below 4.5:1 on the light tinted fills.
export const palettes = {
  light: createPalette({
    ...LIGHT_BASE_COLORS,
    background: '#e9dfd1',
    surface: '#f4ece0',
    panel: 'rgba(246, 239, 229, 0.97)',
    textPrimary: '#2a221c',
    accent: '#b06a3f',
    accentStrong: '#8f4f28',
    onAccentSoft: '#804421',
    accentOnInverse: '#e9ab86',
  }),
  dark: createPalette({
    background: '#1a1612',
    surface: '#231e18',
    panel: 'rgba(47, 41, 35, 0.97)',
    panelRim: 'rgba(240, 232, 220, 0.16)',
    scrim: 'rgba(0, 0, 0, 0.66)',
    shadow: 'rgba(0, 0, 0, 0.45)',
    textPrimary: '#f0e8dc',
    accent: '#e09971',
    accentStrong: '#e09971',
    onAccentSoft: '#e09971',
    accentOnInverse: '#8f4f28',
    keep: '#6fc596',
    sortOut: '#f08a78',
  }),
  rose: createPalette({
    ...LIGHT_BASE_COLORS,
    background: '#f3e8e4',
    surface: '#fbf3ef',
    panel: 'rgba(252, 246, 243, 0.97)',
    textPrimary: '#2a1f23',
    accent: '#a8556a',
    accentStrong: '#974559',
    onAccentSoft: '#8a3b4f',
    accentOnInverse: '#eba9b9',
  }),
};
