import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { getArtworkSeed } from '../../domain/formatting/songLabels';
import { useArtworkUrl } from '../../hooks/useArtworkUrl';
import { ArtworkBackdrop } from '../ui';

/** Cross-fades to a wash of the current song's artwork. */
export function SwipeBackdrop({ song }) {
  const url = useArtworkUrl(song);
  if (!song || url === undefined) {
    return null;
  }
  const seedText = getArtworkSeed(song);
  return (
    <Animated.View
      key={seedText}
      entering={FadeIn}
      exiting={FadeOut}
      style={StyleSheet.absoluteFill}
    >
      <ArtworkBackdrop url={url} seedText={seedText} />
    </Animated.View>
  );
}
