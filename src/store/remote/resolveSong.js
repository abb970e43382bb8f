import { isPreviewActive } from '../../domain/preview';
import { findMatchingSongs } from '../../domain/remote/findMatchingSongs';
import { selectLibrary, selectRefreshState, selectSongById } from '../library/librarySelectors';
import { refreshLibrary } from '../library/refreshLibrary';
import { selectPreview } from '../preview/previewSlice';
import { checkLibraryAccess, handleServiceError } from './commandAccess';
import { selectNewSongId } from './remoteSlice';

const EXTERNAL_ID_PREFIX = 'external:';

// A voice assistant pauses all audio while it listens, and a preview can end mid-phrase.
export const VOICE_INTERRUPTION_MS = 15000;

const isExternalId = songId => songId?.startsWith(EXTERNAL_ID_PREFIX);

function createCatalogOnlySong({ commandId, song }) {
  return {
    ...song,
    id: isExternalId(song.id) ? song.id : EXTERNAL_ID_PREFIX + (song.catalogId ?? commandId),
    inLibrary: false,
    genres: [],
    releaseYear: null,
    fileSizeBytes: null,
    loved: false,
  };
}

/** Returns the preview as `{ song, isPlaying, isPreview }`, or null if `origin` would not mean it. */
function findPreview(origin) {
  return (dispatch, getState, { clock }) => {
    const { songId, status } = selectPreview(getState());
    const song = selectSongById(getState(), songId);
    const isPlaying = isPreviewActive(status);
    const stoppedForMs = clock.getCurrentTime() - getState().remote.previewStoppedAt;
    const isStale = !isPlaying && origin === 'voice' && stoppedForMs > VOICE_INTERRUPTION_MS;
    return song && status !== 'unavailable' && !isStale
      ? { song, isPlaying, isPreview: true }
      : null;
  };
}

/** Resolves to `{ song, isPlaying, isPreview }` or null. What plays outranks what is paused. */
export function findCurrentSong(origin) {
  return async (dispatch, getState, { musicLibrary }) => {
    const preview = dispatch(findPreview(origin));
    if (!preview) {
      return musicLibrary.getCurrentSong();
    }
    if (preview.isPlaying) {
      return preview;
    }
    // The paused preview is the fallback.
    const musicAppSong = await musicLibrary.getCurrentSong().catch(() => null);
    return musicAppSong?.isPlaying ? musicAppSong : preview;
  };
}

function findLibrarySongs(remoteSong) {
  return async (dispatch, getState, { musicLibrary, tasks }) => {
    if (remoteSong.id === null) {
      // The Mac sends its whole outbox at once, and passes that start together share one task.
      return tasks.runExclusive('findMatchingSongs', () =>
        findMatchingSongs(selectLibrary(getState()).songs, remoteSong),
      );
    }
    const listedSong =
      selectSongById(getState(), remoteSong.id) ??
      selectSongById(getState(), selectNewSongId(getState(), remoteSong.id));
    if (listedSong) {
      return [listedSong];
    }
    // The current song may have been added since the last refresh.
    const song = (await musicLibrary.getCurrentSong().catch(() => null))?.song;
    return song?.id === remoteSong.id ? [song] : [];
  };
}

function findNamedSong(command) {
  return async (dispatch, getState) => {
    let songs = await dispatch(findLibrarySongs(command.song));
    if (songs.length === 0 && command.type !== 'nowPlaying' && !isExternalId(command.song.id)) {
      await dispatch(refreshLibrary());
      songs = await dispatch(findLibrarySongs(command.song));
      // An id from the phone was in the library, so only a successful listing can say otherwise.
      if (songs.length === 0 && command.song.id && selectRefreshState(getState()).error) {
        return { refusal: 'serviceFailed' };
      }
    }
    if (songs.length > 1) {
      return { refusal: 'ambiguousMatch' };
    }
    return { song: songs[0] ?? createCatalogOnlySong(command), isPlaying: false };
  };
}

/** Resolves to `{ song, isPlaying }` for the song that `command` means, or to `{ refusal }`. */
export function resolveSong(command) {
  return async dispatch => {
    try {
      if (!(await dispatch(checkLibraryAccess()))) {
        return { refusal: 'permissionDenied' };
      }
      const findSong = command.song ? findNamedSong(command) : findCurrentSong(command.origin);
      return (await dispatch(findSong)) ?? { refusal: 'nothingPlaying' };
    } catch (error) {
      return { refusal: dispatch(handleServiceError(error)) };
    }
  };
}
