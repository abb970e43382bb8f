import { NativeEventEmitter, NativeModules } from 'react-native';
import { normalizeSong, normalizeSongDetails } from './normalizeSong';
import { createPlatformCaller, createServiceError } from './serviceErrors';

const PAGE_SIZE = 1000;

const callPlatform = createPlatformCaller({
  hasSubscription: ['unreachable'],
  isSyncEnabled: ['unreachable'],
  listSongs: ['permission_denied', 'incomplete_listing'],
  listPlaylists: ['permission_denied', 'unreachable'],
  listPlaylistSongIds: ['permission_denied', 'unreachable', 'playlist_not_found'],
  createPlaylist: ['permission_denied', 'unreachable', 'sync_disabled'],
  addToPlaylist: ['permission_denied', 'unreachable', 'playlist_not_found', 'sync_disabled'],
  love: [
    'permission_denied',
    'unreachable',
    'refused',
    'cancelled',
    'not_in_library',
    'not_in_catalog',
  ],
  getSongDetails: ['permission_denied', 'unreachable'],
  getCurrentSong: ['permission_denied', 'notification_access_denied', 'ambiguous_match'],
  togglePlayback: ['notification_access_denied'],
});

function normalizePlaylist({ id, name, isAppCreated }) {
  return { id, name: name ?? '', isAppCreated: isAppCreated ?? false };
}

/** Reports each of `songIds` that was not added as a failure, so none can pass for committed. */
function normalizeAdditionResult(songIds, nativeResult) {
  const addedSongIds = nativeResult.addedSongIds ?? [];
  const addedSongIdSet = new Set(addedSongIds);
  const codeBySongId = new Map(nativeResult.failures?.map(({ songId, code }) => [songId, code]));
  const failures = songIds
    .filter(songId => !addedSongIdSet.has(songId))
    .map(songId => ({
      songId,
      code: codeBySongId.get(songId) === 'not_in_library' ? 'not_in_library' : 'refused',
    }));
  return { addedSongIds, failures };
}

export function createMusicLibrary() {
  const { TunesiftMusicLibrary } = NativeModules;
  const nativeEvents = new NativeEventEmitter(TunesiftMusicLibrary);

  async function readAllPages({ listingId, totalCount }, onProgress) {
    const songs = [];
    const listedSongIds = new Set();
    let loadedCount = 0;

    function appendSong(song) {
      if (!listedSongIds.has(song.id)) {
        listedSongIds.add(song.id);
        songs.push(song);
      }
    }

    onProgress({ loadedCount, totalCount });
    while (loadedCount < totalCount) {
      const progress = { loadedCount, totalCount };
      const page = await callPlatform('listSongs', progress, async () =>
        (await TunesiftMusicLibrary.readSongPage(listingId, progress.loadedCount, PAGE_SIZE)).map(
          normalizeSong,
        ),
      );
      if (page.length === 0) {
        throw createServiceError('listSongs', progress, 'incomplete_listing');
      }
      page.forEach(appendSong);
      loadedCount += page.length;
      onProgress({ loadedCount, totalCount });
    }
    return songs;
  }

  return {
    getCapabilities: () =>
      callPlatform('getCapabilities', {}, () => TunesiftMusicLibrary.getCapabilities()),

    getAuthorizationStatus: () =>
      callPlatform('getAuthorizationStatus', {}, () =>
        TunesiftMusicLibrary.getAuthorizationStatus(),
      ),

    requestAccess: () =>
      callPlatform('requestAccess', {}, () => TunesiftMusicLibrary.requestAccess()),

    hasSubscription: () =>
      callPlatform('hasSubscription', {}, () => TunesiftMusicLibrary.hasSubscription()),

    isSyncEnabled: () =>
      callPlatform('isSyncEnabled', {}, () => TunesiftMusicLibrary.isSyncEnabled()),

    async listSongs({ onProgress = () => {} } = {}) {
      const listing = await callPlatform('listSongs', {}, () =>
        TunesiftMusicLibrary.beginSongListing(),
      );
      try {
        return await readAllPages(listing, onProgress);
      } finally {
        // A failure to release the native snapshot must not replace the listing's own outcome.
        await TunesiftMusicLibrary.endSongListing(listing.listingId).catch(() => {});
      }
    },

    listPlaylists: () =>
      callPlatform('listPlaylists', {}, async () =>
        (await TunesiftMusicLibrary.listPlaylists()).map(normalizePlaylist),
      ),

    listPlaylistSongIds: playlistId =>
      callPlatform('listPlaylistSongIds', { playlistId }, () =>
        TunesiftMusicLibrary.listPlaylistSongIds(playlistId),
      ),

    createPlaylist: name =>
      callPlatform('createPlaylist', {}, async () =>
        normalizePlaylist(await TunesiftMusicLibrary.createPlaylist(name)),
      ),

    addToPlaylist: (playlistId, songIds) =>
      callPlatform('addToPlaylist', { playlistId, songCount: songIds.length }, async () => {
        const nativeResult = await TunesiftMusicLibrary.addToPlaylist(playlistId, songIds);
        return normalizeAdditionResult(songIds, nativeResult);
      }),

    love: songId => callPlatform('love', { songId }, () => TunesiftMusicLibrary.love(songId)),

    getSongDetails: songIds =>
      callPlatform('getSongDetails', { songCount: songIds.length }, async () =>
        (await TunesiftMusicLibrary.getSongDetails(songIds)).map(normalizeSongDetails),
      ),

    getArtworkUrl: (songId, sizePx) =>
      callPlatform('getArtworkUrl', { songId, sizePx }, async () => {
        const artworkUrl = await TunesiftMusicLibrary.getArtworkUrl(songId, sizePx);
        return artworkUrl || null;
      }),

    getCurrentSong: () =>
      callPlatform('getCurrentSong', {}, async () => {
        const current = await TunesiftMusicLibrary.getCurrentSong();
        return current ? { song: normalizeSong(current.song), isPlaying: current.isPlaying } : null;
      }),

    togglePlayback: () =>
      callPlatform('togglePlayback', {}, () => TunesiftMusicLibrary.togglePlayback()),

    subscribeToChanges(listener) {
      const subscription = nativeEvents.addListener('musicLibraryDidChange', () => listener());
      return () => subscription.remove();
    },
  };
}
