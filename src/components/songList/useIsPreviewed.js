import { useSelector } from 'react-redux';
import { selectPreviewStatus } from '../../store/preview/previewSlice';

/** True for the song that the user tapped last, also when its preview is paused or unavailable. */
export function useIsPreviewed(song) {
  return useSelector(state => selectPreviewStatus(state, song.id) !== 'idle');
}
