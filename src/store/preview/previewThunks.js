import { nanoid } from '@reduxjs/toolkit';
import { noop } from 'lodash-es';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { selectIsLibraryOffline } from '../app/appSelectors';
import { selectSongDetails } from '../songDetails/songDetailsSlice';
import { loadSongDetails } from '../songDetails/songDetailsThunks';
import {
  markPlayerStarted,
  markPreviewUnavailable,
  requestPreview,
  resetPreview,
  selectPreview,
  selectPreviewStatus,
} from './previewSlice';

const LOCK_SCREEN_ARTWORK_PX = 600;

function loadPreviewUrl(song) {
  return async (dispatch, getState) => {
    if (selectIsLibraryOffline(getState())) {
      return null;
    }
    if (song.previewUrl) {
      return song.previewUrl;
    }
    await dispatch(loadSongDetails([song.id]));
    return selectSongDetails(getState(), song.id)?.previewUrl ?? null;
  };
}

export function playPreview(song) {
  return async (dispatch, getState, { musicLibrary, previewPlayer }) => {
    const requestId = nanoid();
    const isCurrent = () => selectPreview(getState()).requestId === requestId;
    dispatch(requestPreview({ requestId, songId: song.id }));
    try {
      const [url, artworkUrl] = await Promise.all([
        dispatch(loadPreviewUrl(song)),
        musicLibrary.getArtworkUrl(song.id, LOCK_SCREEN_ARTWORK_PX).catch(() => null),
        previewPlayer.pausePreview(),
      ]);
      if (!isCurrent()) {
        return;
      }
      if (url === null) {
        dispatch(markPreviewUnavailable());
        await previewPlayer.stopPreview();
        return;
      }
      dispatch(markPlayerStarted());
      const { id: songId, title, artist } = song;
      await previewPlayer.playPreview({ songId, url, title, artist, artworkUrl });
    } catch (error) {
      if (isCurrent()) {
        dispatch(markPreviewUnavailable());
      }
      rethrowProgrammingError(error);
    }
  };
}

export function stopPreview() {
  return async (dispatch, getState, { previewPlayer }) => {
    if (selectPreview(getState()).songId !== null) {
      dispatch(resetPreview());
      // After a failure, the next `playPreview` reloads the player.
      await previewPlayer.stopPreview().catch(noop);
    }
  };
}

export function togglePreview(song) {
  return (dispatch, getState, { previewPlayer }) => {
    switch (selectPreviewStatus(getState(), song.id)) {
      case 'playing':
        return previewPlayer.pausePreview().catch(noop);
      case 'paused':
        return previewPlayer.resumePreview().catch(noop);
      case 'loading':
        return dispatch(stopPreview());
      default:
        return dispatch(playPreview(song));
    }
  };
}
