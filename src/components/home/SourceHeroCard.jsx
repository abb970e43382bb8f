import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { getArtworkSeed } from '../../domain/formatting/songLabels';
import { ARTWORK_SIZES_PX, useArtworkUrl } from '../../hooks/useArtworkUrl';
import { palettes, pressScales, radii, spacing, useIsNarrowWidth } from '../../theme';
import { SongArtwork } from '../song/SongArtwork';
import { AppText, ArtworkBackdrop, IconBadge, PressableScale } from '../ui';

const ARTWORK_WINDOW_WIDTH_RATIO = 0.26;

// The card is dark in every theme, so its button keeps the light palette.
const BUTTON_COLORS = palettes.light;

export function SourceHeroCard({ heading, title, song, songCount, actionLabel, onPress }) {
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowWidth();
  const artworkSize = Math.round(width * ARTWORK_WINDOW_WIDTH_RATIO);
  const backdropUrl = useArtworkUrl(song);
  const countLabel = `${formatCount(songCount, 'song')} left`;

  return (
    <PressableScale
      aria-label={`${actionLabel} ${title}, ${countLabel}`}
      pressedScale={pressScales.surface}
      onPress={onPress}
      style={styles.card}
      testID="resume-card"
    >
      <ArtworkBackdrop variant="card" url={backdropUrl} seedText={getArtworkSeed(song)} />
      <SongArtwork song={song} size={artworkSize} sizePx={ARTWORK_SIZES_PX.large} radius={12} />
      <View style={styles.texts}>
        <AppText variant="label" color="onArtwork">
          {heading}
        </AppText>
        <AppText variant={isNarrow ? 'block' : 'section'} color="onArtwork" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="onArtwork">
          {countLabel}
        </AppText>
        <View style={styles.button}>
          <IconBadge
            icon="play"
            size={24}
            color={BUTTON_COLORS.onAccent}
            backgroundColor={BUTTON_COLORS.accentStrong}
          />
          <AppText variant="bodyStrong" color={BUTTON_COLORS.textPrimary}>
            {actionLabel}
          </AppText>
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: 18,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 6,
    padding: 5,
    paddingRight: 14,
    borderRadius: radii.full,
    backgroundColor: BUTTON_COLORS.surface,
  },
});
