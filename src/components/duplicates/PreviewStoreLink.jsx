import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectPreview } from '../../store/preview/previewSlice';
import { selectSongDetails } from '../../store/songDetails/songDetailsSlice';
import { layout } from '../../theme';
import { IconButton } from '../ui';

/** Links to whichever of `songs` is being previewed. Its space is reserved, so nothing reflows. */
export function PreviewStoreLink({ songs }) {
  const { linking } = useServices();
  const storeUrl = useSelector(state => {
    const { songId } = selectPreview(state);
    return songs.some(song => song.id === songId) && selectSongDetails(state, songId)?.storeUrl;
  });

  return (
    <View style={styles.slot}>
      {Boolean(storeUrl) && (
        <IconButton
          variant="outlined"
          icon="externalLink"
          label="Open in Apple Music"
          onPress={() => linking.openUrl(storeUrl)}
          testID="store-link-button"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: layout.minTouchTarget },
});
