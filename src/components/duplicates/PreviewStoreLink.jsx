import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOpenStoreLink } from '../../hooks/useOpenStoreLink';
import { selectPreview } from '../../store/preview/previewSlice';
import { layout } from '../../theme';
import { IconButton } from '../ui';

/** Links to whichever of `songs` is being previewed. Its space is reserved, so nothing reflows. */
export function PreviewStoreLink({ songs }) {
  const previewedSongId = useSelector(state => selectPreview(state).songId);
  const openStoreLink = useOpenStoreLink(songs.find(song => song.id === previewedSongId));

  return (
    <View style={styles.slot}>
      {openStoreLink && (
        <IconButton
          variant="outlined"
          icon="externalLink"
          label="Open in Apple Music"
          onPress={openStoreLink}
          testID="store-link-button"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: layout.minTouchTarget },
});
