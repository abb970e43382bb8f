import { createEmitter } from '../../src/domain/createEmitter';
import { yieldIfSliceElapsed } from '../../src/domain/timeSlicing';
import { createCallSimulator } from './createCallSimulator';
import { createFakeError } from './createFakeError';
import { createLibraryContent, EXTERNAL_ID_PREFIX, isInLibrary } from './createLibraryContent';
import { LIBRARY_PLATFORMS } from './libraryPlatforms';

const PAGE_SIZE = 1000;

export function createFakeMusicLibrary({
  songs = [],
  playlists = [],
  platform = 'ios',
  networkMonitor = { isConnected: () => true },
  resolveArtworkUrl = song => song.artworkUrl,
  resolvePreviewUrl = song => song.previewUrl,
} = {}) {
  const { capabilities, hasCatalog, getListedSong, getDetails } = LIBRARY_PLATFORMS[platform];
  const content = createLibraryContent({ songs, playlists });
  const callSimulator = createCallSimulator();
  const changes = createEmitter();
  const state = {
    authorizationStatus: 'granted',
    accessRequestResult: 'granted',
    hasSubscription: true,
    isSyncEnabled: true,
    isReachable: true,
    refusedSongIds: new Set(),
    currentSongId: null,
    isPlaying: false,
  };

  function requirePermission() {
    if (state.authorizationStatus !== 'granted') {
      throw createFakeError('permission_denied');
    }
  }

  function requireNetwork() {
    if (hasCatalog && !(state.isReachable && networkMonitor.isConnected())) {
      throw createFakeError('unreachable');
    }
  }

  function requireWriteAccess() {
    requirePermission();
    requireNetwork();
    if (hasCatalog && !state.isSyncEnabled) {
      throw createFakeError('sync_disabled');
    }
  }

  function getWriteErrorCode(songId) {
    if (!content.findSong(songId)) {
      return 'not_in_library';
    }
    return state.refusedSongIds.has(songId) ? 'refused' : null;
  }

  async function listSongs({ onProgress = () => {} } = {}) {
    requirePermission();
    const sourceSongs = hasCatalog
      ? content.getAllSongs()
      : content.getAllSongs().filter(isInLibrary);
    const totalCount = sourceSongs.length;
    const listedSongs = [];
    onProgress({ loadedCount: 0, totalCount });
    for (let offset = 0; offset < totalCount; offset += PAGE_SIZE) {
      if (offset > 0) {
        await yieldIfSliceElapsed();
      }
      listedSongs.push(...sourceSongs.slice(offset, offset + PAGE_SIZE).map(getListedSong));
      onProgress({ loadedCount: listedSongs.length, totalCount });
    }
    return listedSongs;
  }

  // As on the phone, a repeated song is appended again and a catalog-only song joins the library.
  function addToPlaylist(playlistId, songIds) {
    requireWriteAccess();
    const playlist = content.getPlaylist(playlistId);
    const result = { addedSongIds: [], failures: [] };
    songIds.forEach(songId => {
      const code = getWriteErrorCode(songId);
      if (code) {
        result.failures.push({ songId, code });
        return;
      }
      const song = content.findSong(songId);
      content.updateSong(song, { inLibrary: true });
      playlist.songIds.push(song.id);
      result.addedSongIds.push(songId);
    });
    return result;
  }

  function love(songId) {
    requireNetwork();
    const code = getWriteErrorCode(songId);
    if (code) {
      throw createFakeError(code);
    }
    const song = content.findSong(songId);
    if (hasCatalog && !song.catalogId) {
      throw createFakeError('not_in_catalog');
    }
    content.updateSong(song, { inLibrary: true, loved: true });
  }

  function getSongDetails(songIds) {
    requirePermission();
    requireNetwork();
    const knownSongIds = songIds.filter(content.findSong);
    return Promise.all(
      knownSongIds.map(async id => {
        const song = content.findSong(id);
        return { id, ...getDetails(song), previewUrl: (await resolvePreviewUrl(song)) ?? null };
      }),
    );
  }

  function getCurrentSong() {
    requirePermission();
    const sourceSong = state.currentSongId && content.findSong(state.currentSongId);
    if (!sourceSong) {
      return null;
    }
    const song = getListedSong(sourceSong);
    const id = song.inLibrary ? song.id : EXTERNAL_ID_PREFIX + song.id;
    return { song: { ...song, id }, isPlaying: state.isPlaying };
  }

  const methods = callSimulator.wrapMethods({
    listSongs,
    addToPlaylist,
    love,
    getSongDetails,
    getCurrentSong,
    getCapabilities: () => capabilities,
    getAuthorizationStatus: () => state.authorizationStatus,
    requestAccess() {
      if (['notDetermined', 'denied'].includes(state.authorizationStatus)) {
        state.authorizationStatus = state.accessRequestResult;
      }
      return state.authorizationStatus;
    },
    hasSubscription() {
      requireNetwork();
      return !hasCatalog || state.hasSubscription;
    },
    isSyncEnabled() {
      requireNetwork();
      return !hasCatalog || state.isSyncEnabled;
    },
    listPlaylists() {
      requirePermission();
      return content
        .getAllPlaylists()
        .map(({ id, name, isAppCreated }) => ({ id, name, isAppCreated }));
    },
    listPlaylistSongIds(playlistId) {
      requirePermission();
      return content.getPlaylist(playlistId).songIds.slice();
    },
    createPlaylist(name) {
      requireWriteAccess();
      return content.createPlaylist(name);
    },
    async getArtworkUrl(songId) {
      const song = content.findSong(songId);
      return (song && (await resolveArtworkUrl(song))) ?? null;
    },
    togglePlayback() {
      state.isPlaying = !state.isPlaying;
    },
  });

  const createSetter = key => value => {
    state[key] = value;
  };

  return {
    ...methods,
    subscribeToChanges: changes.subscribe,

    ...callSimulator.switches,
    ...content.switches,
    setAuthorizationStatus: createSetter('authorizationStatus'),
    setAccessRequestResult: createSetter('accessRequestResult'),
    setHasSubscription: createSetter('hasSubscription'),
    setSyncEnabled: createSetter('isSyncEnabled'),
    setReachable: createSetter('isReachable'),
    setRefusedSongIds(songIds) {
      state.refusedSongIds = new Set(songIds);
    },
    /** `songId` names one of the fake's songs, catalog-only ones included, or is `null`. */
    setCurrentSong(songId, { isPlaying = true } = {}) {
      state.currentSongId = songId;
      state.isPlaying = isPlaying;
    },
    emitChange: () => changes.emit(),
    dropSubscriptions() {
      changes.removeAllListeners();
      callSimulator.dropWaitingCalls();
    },
  };
}
