// Each weight is its own family: `fontWeight` does not select a bundled font file on Android.
export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semibold: 'HankenGrotesk-SemiBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  screenTitle: createTextStyle(fonts.regular, 34, 42, -1),
  title: createTextStyle(fonts.semibold, 26, 32, -0.4),
  wordmark: createTextStyle(fonts.semibold, 24, 30, -0.5),
  section: createTextStyle(fonts.semibold, 22, 28, -0.1),
  block: createTextStyle(fonts.semibold, 17, 22),
  button: createTextStyle(fonts.semibold, 16, 21),
  lead: createTextStyle(fonts.regular, 16, 23),
  row: createTextStyle(fonts.medium, 15, 20),
  body: createTextStyle(fonts.regular, 14, 20),
  bodyStrong: createTextStyle(fonts.medium, 14, 20),
  caption: createTextStyle(fonts.regular, 13, 18),
  label: { ...createTextStyle(fonts.medium, 11, 15, 0.88), textTransform: 'uppercase' },
};

export const MAX_FONT_SCALE = 2;

/** Headings grow less than body text, as the system's do, so that a long word still fits a line. */
export const MAX_FONT_SCALES_BY_VARIANT = {
  screenTitle: 1.35,
  title: 1.5,
  section: 1.6,
};

/** Font scale limit for text in bars whose height is fixed. */
export const FIXED_BAR_MAX_FONT_SCALE = 1.25;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screen: 22 };

export const radii = {
  artworkSmall: 8,
  artwork: 14,
  card: 16,
  sheet: 22,
  swipeCard: 24,
  full: 999,
};

export const layout = {
  minTouchTarget: 44,
  floatingInset: 14,
  headerHeight: 52,
  tabBarHeight: 58,
  maxTextWidth: 320,
};

export const DISABLED_OPACITY = 0.4;

export const centeredTouchTarget = {
  minWidth: layout.minTouchTarget,
  minHeight: layout.minTouchTarget,
  alignItems: 'center',
  justifyContent: 'center',
};
