import { StyleSheet, View } from 'react-native';
import { applyOpacity, FIXED_BAR_MAX_FONT_SCALE, radii, spacing, useTheme } from '../../theme';
import { SongArtwork } from '../song/SongArtwork';
import { AppText, Icon, Spinner } from '../ui';

const ARTWORK_SIZE_PX = 450;

function Badge({ icon, label, fill, color }) {
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} size={14} color={color} strokeWidth={2.4} />
      {label && (
        <AppText
          variant="bodyStrong"
          color={color}
          maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

function PreviewBadge({ status, fill }) {
  return (
    <View style={[styles.previewBadge, { backgroundColor: fill }]}>
      {status === 'loading' ? (
        <Spinner size={18} color="onArtwork" aria-hidden />
      ) : (
        <Icon
          name={status === 'playing' ? 'pause' : 'playFilled'}
          size={16}
          color="onArtwork"
          strokeWidth={2.4}
        />
      )}
    </View>
  );
}

export function CopyArtwork({ song, isBest, previewStatus }) {
  const { colors } = useTheme();
  const scrim = applyOpacity(colors.artworkScrim, 0.72);

  return (
    <View>
      <SongArtwork song={song} sizePx={ARTWORK_SIZE_PX} style={styles.artwork} />
      <View style={styles.overlay}>
        <View style={styles.badges}>
          {isBest && <Badge icon="check" label="Best" fill={colors.keep} color="onAccent" />}
          {song.loved && <Badge icon="heartFilled" fill={scrim} color="onArtwork" />}
        </View>
        {previewStatus === 'unavailable' ? (
          <Badge icon="offline" label="No preview" fill={scrim} color="onArtwork" />
        ) : (
          <PreviewBadge status={previewStatus} fill={scrim} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '100%', aspectRatio: 1 },
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: 7,
  },
  badges: { alignSelf: 'flex-start', flexDirection: 'row', gap: spacing.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 26,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  previewBadge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
