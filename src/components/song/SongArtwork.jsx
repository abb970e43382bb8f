import { View } from 'react-native';
import { getArtworkSeed } from '../../domain/formatting/songLabels';
import { useArtworkUrl } from '../../hooks/useArtworkUrl';
import { radii, useTheme } from '../../theme';
import { Artwork } from '../ui';

/** Pass `snapshot` as well where `song` may have left the library. */
export function SongArtwork({ song, snapshot = song, sizePx, size, radius, style }) {
  const { colors } = useTheme();
  const url = useArtworkUrl(song, sizePx);
  if (url === undefined) {
    const borderRadius = radius ?? radii.artworkSmall;
    const placeholderStyle = {
      width: size,
      height: size,
      borderRadius,
      backgroundColor: colors.border,
    };
    return <View style={[placeholderStyle, style]} />;
  }
  const seedText = getArtworkSeed(snapshot);
  return <Artwork url={url} seedText={seedText} size={size} radius={radius} style={style} />;
}
