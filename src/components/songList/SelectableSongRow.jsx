import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getTitleLabel } from '../../domain/formatting/songLabels';
import { useServices } from '../../hooks/useServices';
import { selectPreviewStatus } from '../../store/preview/previewSlice';
import { togglePreview } from '../../store/preview/previewThunks';
import { selectSongDetails } from '../../store/songDetails/songDetailsSlice';
import { spacing, useTheme } from '../../theme';
import { SongListItem } from '../song/SongListItem';
import { Button, Checkbox, useSnackbar } from '../ui';

/** A song with its checkbox. A tap previews it, and reveals its store link and `previewAction`. */
export function SelectableSongRow({
  song,
  songIndex,
  isSelected,
  onChangeSelection,
  previewAction,
  ...itemProps
}) {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { showSnackbar } = useSnackbar();
  const { colors } = useTheme();
  const isPreviewed = useSelector(state => selectPreviewStatus(state, song.id) !== 'idle');
  const storeUrl = useSelector(
    state => selectSongDetails(state, song.id)?.storeUrl ?? song.storeUrl,
  );
  const toggleSelection = () => onChangeSelection([songIndex], !isSelected);
  const openStoreUrl = () =>
    linking.openUrl(storeUrl).catch(() => showSnackbar({ message: 'Couldn’t open Apple Music' }));

  return (
    <View style={isSelected && { backgroundColor: colors.surface }} testID="song-row">
      <View style={styles.row}>
        <Checkbox
          value={isSelected}
          label={`Select ${getTitleLabel(song)}`}
          onValueChange={toggleSelection}
          style={styles.checkbox}
          testID={`select-${song.id}`}
        />
        <SongListItem
          song={song}
          accessibilityHint="Plays or pauses a preview"
          onPress={() => dispatch(togglePreview(song))}
          onLongPress={toggleSelection}
          style={styles.item}
          testID={`song-${song.id}`}
          {...itemProps}
        />
      </View>
      {isPreviewed && (
        <View style={styles.previewActions}>
          {previewAction}
          {storeUrl && (
            <Button
              role="link"
              variant="text"
              size="small"
              icon="externalLink"
              label="Open in Apple Music"
              onPress={openStoreUrl}
              testID="store-link"
            />
          )}
        </View>
      )}
    </View>
  );
}

const CHECKBOX_WIDTH = 56;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: CHECKBOX_WIDTH, alignItems: 'flex-start', paddingLeft: spacing.screen },
  item: { flex: 1, paddingLeft: 0, paddingRight: spacing.lg },
  previewActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: CHECKBOX_WIDTH - spacing.sm,
  },
});
