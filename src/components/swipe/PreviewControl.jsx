import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatDuration } from '../../domain/formatting/formatNumbers';
import { selectIsLibraryOffline } from '../../store/app/appSelectors';
import { selectPreview } from '../../store/preview/previewSlice';
import { togglePreview } from '../../store/preview/previewThunks';
import { layout, spacing } from '../../theme';
import { AppText, IconButton, Spinner } from '../ui';
import { PreviewProgressBar } from './PreviewProgressBar';

const IDLE_PREVIEW = { status: 'idle', positionMs: 0, durationMs: 0 };

const PLAY_BUTTON = { icon: 'play', label: 'Play preview' };

const BUTTONS_BY_STATUS = {
  playing: { icon: 'pause', label: 'Pause preview' },
  ended: { icon: 'refresh', label: 'Play preview again' },
  unavailable: { icon: 'refresh', label: 'Try the preview again' },
};

export function PreviewControl({ song }) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsLibraryOffline);
  const { status, positionMs, durationMs } = useSelector(state =>
    selectPreview(state).songId === song.id ? selectPreview(state) : IDLE_PREVIEW,
  );

  return (
    <View style={styles.row}>
      <View style={styles.button}>
        {status === 'loading' ? (
          <Spinner size={22} label="Loading preview" />
        ) : (
          <IconButton
            {...(BUTTONS_BY_STATUS[status] ?? PLAY_BUTTON)}
            size={34}
            iconSize={17}
            color="onAccentSoft"
            backgroundColor="accentSoft"
            onPress={() => dispatch(togglePreview(song))}
            testID="preview-button"
          />
        )}
      </View>
      {status === 'unavailable' ? (
        <AppText color="textSecondary" style={styles.message} testID="preview-unavailable">
          {isOffline ? 'Preview unavailable offline' : 'Preview unavailable'}
        </AppText>
      ) : (
        <>
          <PreviewProgressBar progress={durationMs > 0 ? positionMs / durationMs : 0} />
          <AppText aria-hidden variant="caption" color="textSecondary" isTabular>
            {formatDuration(positionMs)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -5,
  },
  message: { flex: 1 },
});
