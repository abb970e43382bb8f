/** Resolves to the playlists that pass `isIncluded`, each with its `songIds`. */
export async function listPlaylistsWithSongs(musicLibrary, isIncluded = () => true) {
  const playlists = [];
  for (const playlist of (await musicLibrary.listPlaylists()).filter(isIncluded)) {
    try {
      playlists.push({ ...playlist, songIds: await musicLibrary.listPlaylistSongIds(playlist.id) });
    } catch (error) {
      // The user can delete a playlist between the two calls.
      if (error.code !== 'playlist_not_found') {
        throw error;
      }
    }
  }
  return playlists;
}

/** The app has made several playlists when the user has changed the name in Settings. */
export function listSortOutPlaylists(musicLibrary) {
  return listPlaylistsWithSongs(musicLibrary, playlist => playlist.isAppCreated);
}
