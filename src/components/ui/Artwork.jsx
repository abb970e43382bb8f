import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Sleeve } from '../illustrations/Sleeve';
import { getSleeveDesign } from '../illustrations/sleeveDesign';
import { useImageSource } from './useImageSource';

/** Shows the image at `url`, or a sleeve derived from `seedText`. Set `size` or size it by `style`. */
export const Artwork = memo(function Artwork({
  url,
  seedText,
  size,
  radius = radii.artworkSmall,
  style,
  testID,
}) {
  const { colors } = useTheme();
  const imageProps = useImageSource(url);
  const frameStyle = { width: size, height: size, borderRadius: radius };

  return (
    <View
      aria-hidden
      style={[styles.frame, frameStyle, { backgroundColor: colors.border }, style]}
      testID={testID}
    >
      {imageProps ? (
        <Image {...imageProps} style={StyleSheet.absoluteFill} testID="artwork-image" />
      ) : (
        <View style={StyleSheet.absoluteFill} testID="artwork-fallback">
          <Sleeve {...getSleeveDesign(seedText)} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // A browser would otherwise start its own image drag on the swipe card.
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
