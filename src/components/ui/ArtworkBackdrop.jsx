import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { sleevePalettes } from '../../theme';
import { getSleeveDesign } from '../illustrations/sleeveDesign';
import { useImageSource } from './useImageSource';
import { VerticalGradient } from './VerticalGradient';

const BLUR_RADIUS = 40;

// The scrim is densest where text sits, so that any artwork leaves the text readable.
export const BACKDROP_SCRIMS = {
  page: {
    color: 'background',
    stops: [
      [0, 0.92],
      [0.13, 0.88],
      [0.3, 0.55],
      [0.6, 0.58],
      [0.82, 1],
      [1, 1],
    ],
  },
  card: {
    color: 'artworkScrim',
    stops: [
      [0, 0.64],
      [1, 0.68],
    ],
  },
};

function SleeveGradient({ seedText }) {
  const gradientId = useId();
  const { base, primary } = sleevePalettes[getSleeveDesign(seedText).palette];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={gradientId} cx="0.6" cy="0.42" r="0.72" fx="0.6" fy="0.42">
          <Stop offset={0.1} stopColor={primary} />
          <Stop offset={1} stopColor={base} />
        </RadialGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Fills its parent. `page` blends into the background; `card` is dark, for `onArtwork` text. */
export function ArtworkBackdrop({ url, seedText, variant = 'page', style, testID }) {
  const imageProps = useImageSource(url);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, style]} testID={testID}>
      {imageProps ? (
        <Image {...imageProps} blurRadius={BLUR_RADIUS} style={styles.image} />
      ) : (
        <SleeveGradient seedText={seedText} />
      )}
      <VerticalGradient {...BACKDROP_SCRIMS[variant]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  // The overhang crops the blur's transparent edge.
  image: { position: 'absolute', inset: -BLUR_RADIUS * 1.5 },
});
