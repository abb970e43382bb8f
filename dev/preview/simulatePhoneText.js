import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

let fontScale = 1;

function getPhoneTextStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }) {
  const { fontFamily, fontSize, lineHeight } = StyleSheet.flatten(style);
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  return {
    // For glyphs that the font lacks, a browser would fall back to a serif.
    ...(fontFamily && { fontFamily: `${fontFamily}, sans-serif` }),
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
}

// react-native-web has no font scale: it reports 1 and drops the props that limit scaling.
for (const component of [Text, TextInput]) {
  const { render } = component;
  component.render = (props, ref) =>
    render({ ...props, style: [props.style, getPhoneTextStyle(props)] }, ref);
}

function reportFontScale() {
  Dimensions.get('window').fontScale = fontScale;
}

Dimensions.addEventListener('change', reportFontScale);

/** Scales text as a phone's text size setting does. Call it before the app renders. */
export function simulateFontScale(nextFontScale) {
  if (!(nextFontScale > 0)) {
    throw new Error(`fontScale must be a positive number: fontScale=${nextFontScale}`);
  }
  fontScale = nextFontScale;
  reportFontScale();
}
