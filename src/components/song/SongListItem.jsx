import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getTitleLabel } from '../../domain/formatting/songLabels';
import { selectPreviewStatus } from '../../store/preview/previewSlice';
import { pressScales, radii, spacing, useIsLargeText, useTheme } from '../../theme';
import { AppText, Icon, PressableScale, Spinner } from '../ui';
import { SongArtwork } from './SongArtwork';

const ARTWORK_SIZE = 48;

const PREVIEW_ICONS = { playing: 'pause', paused: 'play' };

function PreviewBadge({ status }) {
  const { colors } = useTheme();
  if (status !== 'loading' && !PREVIEW_ICONS[status]) {
    return null;
  }
  return (
    <View style={[styles.previewBadge, { backgroundColor: colors.scrim }]}>
      {status === 'loading' ? (
        <Spinner size={20} color="onArtwork" label="Loading preview" />
      ) : (
        <Icon name={PREVIEW_ICONS[status]} color="onArtwork" strokeWidth={2.2} />
      )}
    </View>
  );
}

/**
 * A song in any list. `children` sit beside the pressable area. `note` is `{ icon, text, color }`.
 * Pass `snapshot` as well where `song` may have left the library.
 */
export function SongListItem({
  song,
  snapshot = song,
  subtitle,
  note,
  children,
  style,
  ...pressableProps
}) {
  const previewStatus = useSelector(state => selectPreviewStatus(state, song?.id));
  const lineCount = useIsLargeText() ? 2 : 1;
  const Container = pressableProps.onPress ? PressableScale : View;
  const containerProps = pressableProps.onPress
    ? { pressedScale: pressScales.surface, ...pressableProps }
    : { accessible: true, testID: pressableProps.testID };

  return (
    <View style={[styles.row, style]}>
      <Container style={styles.content} {...containerProps}>
        <View>
          <SongArtwork song={song} snapshot={snapshot} size={ARTWORK_SIZE} />
          <PreviewBadge status={previewStatus} />
        </View>
        <View style={styles.texts}>
          <AppText variant="row" numberOfLines={lineCount}>
            {getTitleLabel(snapshot)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {previewStatus === 'unavailable' ? 'Preview unavailable' : subtitle}
          </AppText>
          {note && (
            <View style={styles.note}>
              <Icon name={note.icon} size={14} color={note.color} />
              <AppText variant="caption" color={note.color} style={styles.texts}>
                {note.text}
              </AppText>
            </View>
          )}
        </View>
      </Container>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.screen },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },

  previewBadge: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.artworkSmall,
  },
});
