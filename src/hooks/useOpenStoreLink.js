import { useSelector } from 'react-redux';
import { useSnackbar } from '../components/ui';
import { selectSongDetails } from '../store/songDetails/songDetailsSlice';
import { useServices } from './useServices';

/** Returns a function that opens `song` in the music service, or null while it has no link. */
export function useOpenStoreLink(song) {
  const { linking } = useServices();
  const { showSnackbar } = useSnackbar();
  const storeUrl = useSelector(
    state => song && (song.storeUrl ?? selectSongDetails(state, song.id)?.storeUrl),
  );
  if (!storeUrl) {
    return null;
  }
  return () =>
    linking.openUrl(storeUrl).catch(() => showSnackbar({ message: 'Couldn’t open Apple Music.' }));
}
