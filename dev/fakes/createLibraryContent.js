import { createFakeError } from './createFakeError';

export const EXTERNAL_ID_PREFIX = 'external:';

export function isInLibrary(song) {
  return song.inLibrary !== false;
}

/** The songs and playlists of the fake music library. The input objects are never modified. */
export function createLibraryContent({ songs, playlists }) {
  const songById = new Map();
  const playlistById = new Map();
  // Cached until an edit, so that a listing of 100,000 songs does not start with a long copy.
  let allSongs = null;
  let createdPlaylistCount = 0;

  function setSongs(nextSongs) {
    songById.clear();
    nextSongs.forEach(song => songById.set(song.id, song));
    allSongs = Array.from(songById.values());
  }

  function storePlaylist({ id, name, songIds = [], isAppCreated = false }) {
    playlistById.set(id, { id, name, songIds: songIds.slice(), isAppCreated });
  }

  function getPlaylist(playlistId) {
    if (!playlistById.has(playlistId)) {
      throw createFakeError('playlist_not_found');
    }
    return playlistById.get(playlistId);
  }

  function removeFromPlaylist(playlistId, songIds) {
    const playlist = getPlaylist(playlistId);
    const removedSongIds = new Set(songIds);
    playlist.songIds = playlist.songIds.filter(songId => !removedSongIds.has(songId));
  }

  const getAllSongs = () => (allSongs ??= Array.from(songById.values()));
  const getAllPlaylists = () => Array.from(playlistById.values());

  setSongs(songs);
  playlists.forEach(storePlaylist);

  return {
    getAllSongs,
    getAllPlaylists,
    getPlaylist,
    findSong: songId => songById.get(songId.replace(EXTERNAL_ID_PREFIX, '')),
    updateSong(song, changes) {
      songById.set(song.id, { ...song, ...changes });
      allSongs = null;
    },
    createPlaylist(name) {
      createdPlaylistCount += 1;
      const playlist = { id: `app-playlist-${createdPlaylistCount}`, name, isAppCreated: true };
      storePlaylist(playlist);
      return playlist;
    },
    switches: {
      setSongs,
      removeFromPlaylist,
      /** Deletes the songs from the library and, as the music app does, from every playlist. */
      removeSongs(songIds) {
        songIds.forEach(songId => songById.delete(songId));
        allSongs = null;
        playlistById.forEach(playlist => removeFromPlaylist(playlist.id, songIds));
      },
      /** Gives every song the id `getNewId(id)`, in the library and in every playlist, as a resync does. */
      replaceSongIds(getNewId) {
        setSongs(getAllSongs().map(song => ({ ...song, id: getNewId(song.id) })));
        playlistById.forEach(playlist => (playlist.songIds = playlist.songIds.map(getNewId)));
      },
      deletePlaylist(playlistId) {
        playlistById.delete(playlistId);
      },
      renamePlaylist(playlistId, name) {
        getPlaylist(playlistId).name = name;
      },
      getPlaylists: () =>
        getAllPlaylists().map(playlist => ({ ...playlist, songIds: playlist.songIds.slice() })),
      /** Prefers the app's playlist to the user's of the same name; `[]` when there is neither. */
      getPlaylistSongIdsByName(name) {
        const matches = getAllPlaylists().filter(playlist => playlist.name === name);
        const playlist = matches.find(match => match.isAppCreated) ?? matches[0];
        return playlist ? playlist.songIds.slice() : [];
      },
      getLibrarySongCount: () => getAllSongs().filter(isInLibrary).length,
    },
  };
}
