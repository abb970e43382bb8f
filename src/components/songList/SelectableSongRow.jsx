import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getTitleLabel } from '../../domain/formatting/songLabels';
import { togglePreview } from '../../store/preview/previewThunks';
import { spacing, useTheme } from '../../theme';
import { SongListItem } from '../song/SongListItem';
import { Checkbox } from '../ui';

export const CHECKBOX_WIDTH = 56;

/** A song that a tap previews, beside its checkbox. The other props go to SongListItem. */
export function SelectableSongRow({
  song,
  songIndex,
  isSelected,
  onChangeSelection,
  footer,
  ...itemProps
}) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const toggleSelection = () => onChangeSelection([songIndex], !isSelected);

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
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: CHECKBOX_WIDTH, alignItems: 'flex-start', paddingLeft: spacing.screen },
  item: { flex: 1, paddingLeft: 0, paddingRight: spacing.lg },
});
