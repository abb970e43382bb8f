import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { getArtworkSeed } from '../../domain/formatting/songLabels';
import { useArtworkUrl } from '../../hooks/useArtworkUrl';
import { ArtworkBackdrop } from '../ui';

/** Cross-fades to a wash of the current song's artwork. */
export function SwipeBackdrop({ song }) {
  const url = useArtworkUrl(song);
  const seedText = song && getArtworkSeed(song);

  // The wrapper keeps the layer that is fading out beneath the card, and away from touches.
  return (
    <View style={styles.layer}>
      {song && url !== undefined && (
        <Animated.View key={seedText} entering={FadeIn} exiting={FadeOut} style={styles.layer}>
          <ArtworkBackdrop url={url} seedText={seedText} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
