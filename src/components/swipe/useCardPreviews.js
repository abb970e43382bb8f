import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useStopPreviewOnBlur } from '../../hooks/useStopPreviewOnBlur';
import { selectIsLibraryOffline } from '../../store/app/appSelectors';
import { selectSongById } from '../../store/library/librarySelectors';
import { selectPreviewStatus } from '../../store/preview/previewSlice';
import { playPreview, stopPreview } from '../../store/preview/previewThunks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { loadSongDetails } from '../../store/songDetails/songDetailsThunks';

/** Plays the current card's preview, retries it on reconnect, and loads the details of the cards behind it. */
export function useCardPreviews(cards) {
  const { dispatch, getState } = useStore();
  const currentSongId = cards[0]?.song.id;

  useStopPreviewOnBlur();
  useFocusEffect(
    useCallback(() => {
      const song = selectSongById(getState(), currentSongId);
      const playsPreview = song && selectSettings(getState()).autoPreview;
      dispatch(playsPreview ? playPreview(song) : stopPreview());
    }, [currentSongId, dispatch, getState]),
  );

  const isOffline = useSelector(selectIsLibraryOffline);
  useEffect(() => {
    if (!isOffline && selectPreviewStatus(getState(), currentSongId) === 'unavailable') {
      dispatch(playPreview(selectSongById(getState(), currentSongId)));
    }
  }, [currentSongId, dispatch, getState, isOffline]);

  useEffect(() => {
    dispatch(loadSongDetails(cards.map(card => card.song.id)));
  }, [cards, dispatch]);
}
